import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Capsules } from '@/components/Capsules';
import { FieldMessage } from '@/components/Field';

const TYPES = [
  { value: 'member', label: 'Member', icon: 'person-outline' },
  { value: 'business', label: 'Business', icon: 'storefront-outline' },
] as const;

const TYPE_HINTS = {
  member: 'Ask, refer, buy and earn.',
  business: 'All that a member does, with leads and paid collaborations too.',
};

type AccountType = keyof typeof TYPE_HINTS;

export function AccountTypeChoice({
  value,
  onChange,
}: {
  value: AccountType;
  onChange: (type: AccountType) => void;
}): ReactElement {
  return (
    <View className="gap-1.5">
      <Capsules label="Account type" options={TYPES} value={value} onChange={onChange} />
      <FieldMessage hint={TYPE_HINTS[value]} />
    </View>
  );
}
