import type { ReactElement } from 'react';
import { openScreen, type ScreenProps } from '@/app/navigation/navigate';
import { Button, MoneyButton } from '@/components/Button';
import { Applicants } from '@/components/collabs/Applicants';
import { CollabMenuButton } from '@/components/collabs/CollabMenuButton';
import { CollabBudget, CollabOffer } from '@/components/collabs/CollabOverview';
import { OwnApplication } from '@/components/collabs/OwnApplication';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useRead } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';
import { useMe } from '@/stores/session';

export function CollabScreen({ route }: ScreenProps<'Collab'>): ReactElement {
  const params = { id: route.params.id };
  const query = useRead('GET /collabs/:id', { params }, { staleTime: 0 });
  const apply = useWrite('POST /collabs/:id/apply');
  const { businessId, status, application } = query.data ?? {};
  const isOwn = businessId === useMe().id;

  const footer = application
    ? application.actions.includes('submit') && (
        <Button label="Submit a post" onPress={() => openScreen('SubmitPost', { applicationId: application.id })} />
      )
    : status === 'open' &&
      !isOwn && <MoneyButton label="Apply" isBusy={apply.isBusy} onPress={() => apply.run({ params })} />;

  return (
    <Screen
      pullToRefresh
      title="Collaboration"
      scroll={!isOwn}
      action={!!query.data?.brief && <CollabMenuButton collab={query.data} isOwn={isOwn} />}
      footer={footer}
    >
      <Loaded query={query}>
        {(collab) =>
          isOwn ? (
            <Applicants collab={collab} />
          ) : (
            <>
              {application && <OwnApplication collab={collab} application={application} />}
              <CollabOffer collab={collab} />
              <CollabBudget collab={collab} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
