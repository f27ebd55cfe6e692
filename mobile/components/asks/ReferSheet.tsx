import type { Ask } from '@vouch/contract/api/asks';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { Capsules } from '@/components/Capsules';
import { Field, FieldMessage } from '@/components/Field';
import { Problem } from '@/components/Notice';
import { PersonPicker } from '@/components/PersonPicker';
import { PersonRow } from '@/components/PersonRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Checkbox } from '@/components/Toggles';
import { useMoney } from '@/hooks/useConfig';
import { toast } from '@/stores/toast';
import { ContactField } from './ContactField';
import { PayRecord } from './PayRecord';
import { type ReferForm, useReferForm } from './useReferForm';

const KINDS = [
  { value: false, label: 'A contact', icon: 'call-outline' },
  { value: true, label: 'A member', icon: 'person-outline' },
] as const;

/** What a referral can earn, beside how its asker has paid before. */
function Stakes({ ask }: { ask: Ask }): ReactElement | null {
  const money = useMoney();
  if (ask.rewardCoins === 0) return null;
  return (
    <View className="gap-1.5 rounded-strip border border-line p-2.5">
      <Text variant="small" weight="semibold" color="coin">
        You earn {money.withWorth(ask.rewardCoins)} if {ask.author.displayName}{' '}
        {ask.isJob ? 'hires through' : 'chooses'} your referral.
      </Text>
      <PayRecord record={ask.payRecord} />
    </View>
  );
}

function MemberChoice({ form, ask }: { form: ReferForm; ask: Ask }): ReactElement {
  const takenIds = [ask.ownerId, ...ask.referrals.flatMap(({ refereeUserId }) => refereeUserId ?? [])];
  if (!form.member) return <PersonPicker excludeIds={takenIds} onPick={form.setMember} />;
  return (
    <View className="gap-1">
      <PersonRow
        person={form.member}
        right={<Button capsule variant="grey" label="Change" onPress={() => form.setMember(undefined)} />}
      />
      <FieldMessage
        error={form.field('refereeUserId').error}
        hint="They are told, and choose whether to give a contact."
      />
    </View>
  );
}

function Consent({ form }: { form: ReferForm }): ReactElement {
  const { value, onChangeText, error } = form.field('consent');
  return (
    <View>
      <Checkbox
        label="They agree to my sharing their details"
        value={value !== ''}
        onChange={(isGiven) => onChangeText(isGiven ? 'given' : '')}
      />
      <FieldMessage error={error} />
    </View>
  );
}

export function ReferSheet({ ask, onClose }: { ask: Ask; onClose: () => void }): ReactElement {
  const form = useReferForm(ask.id, ({ id }) => {
    onClose();
    toast('Referral sent');
    openScreen('Referral', { id });
  });
  return (
    <Sheet isOpen title="Refer someone" onClose={onClose} hasUnsaved={form.isUnsaved}>
      <Stakes ask={ask} />
      <Capsules label="Who to refer" options={KINDS} value={form.isMember} onChange={form.setIsMember} />
      {form.isMember ? (
        <MemberChoice form={form} ask={ask} />
      ) : (
        <>
          <Field label="Their name" autoCapitalize="words" autoComplete="off" {...form.field('refereeName')} />
          <ContactField hint="Hidden from the asker until they accept." {...form.field('refereeContact')} />
        </>
      )}
      {(!form.isMember || form.member) && (
        <>
          <Field multiline label="Why you vouch for them" hint="Only the asker reads this." {...form.field('note')} />
          {!form.isMember && <Consent form={form} />}
          <Problem error={form.error} onRetry={form.write.retry} />
          <Button label="Send referral" isBusy={form.write.isBusy} onPress={form.send} />
        </>
      )}
    </Sheet>
  );
}
