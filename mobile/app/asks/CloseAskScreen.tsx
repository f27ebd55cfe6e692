import type { Referral } from '@vouch/contract/api/referrals';
import { type ReactElement, useState } from 'react';
import type { ScreenProps } from '@/app/navigation/navigate';
import { CloseBar } from '@/components/asks/CloseBar';
import { NotClosable } from '@/components/asks/NotClosable';
import { preselect, WinnerChoice } from '@/components/asks/WinnerChoice';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { RowSkeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { usePaged } from '@/hooks/usePaged';
import { useRead } from '@/hooks/useRead';

export function CloseAskScreen({ route }: ScreenProps<'CloseAsk'>): ReactElement {
  const { id, referralId = '' } = route.params;
  const query = useRead('GET /asks/:id', { params: { id } });
  const list = usePaged('GET /asks/:id/referrals', { params: { id }, query: { only: 'live' } });
  const opener = useRead('GET /referrals/:id', { params: { id: referralId } }, { enabled: !!referralId });
  const [chosenId, setChosenId] = useState<string>();

  // The referral that this was opened from may lie beyond the pages that are loaded.
  const wanted = opener.data?.actions.includes('choose') ? opener.data : undefined;
  const unlisted = list.items.some((referral) => referral.id === wanted?.id) ? undefined : wanted;
  // A choice that is withdrawn meanwhile leaves nobody chosen, rather than somebody else.
  const suggested = referralId && !wanted ? undefined : preselect(list.items, wanted);
  const winner = chosenId ? [unlisted, ...list.items].find((referral) => referral?.id === chosenId) : suggested;
  const closable = query.data?.actions.includes('close') ? query.data : undefined;

  const renderChoice = (referral: Referral): ReactElement => (
    <WinnerChoice referral={referral} isChosen={referral.id === winner?.id} onChoose={() => setChosenId(referral.id)} />
  );

  return (
    <Screen
      title="Close your Ask"
      scroll={false}
      footer={closable && list.data && <CloseBar ask={closable} winner={winner} />}
    >
      <Loaded query={query} aroundList skeleton={<RowSkeleton count={3} />}>
        {(ask) =>
          closable ? (
            <PagedList
              list={list}
              extraData={winner?.id}
              header={
                list.items.length > 0 && (
                  <>
                    <Text role="heading" variant="title">
                      {ask.isJob ? 'Who did you hire?' : 'Who did you go with?'}
                    </Text>
                    <Text color="muted">
                      Their referrer gets the credit. Everyone else hears that another was chosen.
                    </Text>
                    {unlisted && renderChoice(unlisted)}
                  </>
                )
              }
              renderItem={renderChoice}
              empty={
                <EmptyState
                  icon="people-outline"
                  title="Nobody to choose"
                  text="No referral is in the running. You can close the Ask, or go back and wait."
                />
              }
            />
          ) : (
            <NotClosable ask={ask} />
          )
        }
      </Loaded>
    </Screen>
  );
}
