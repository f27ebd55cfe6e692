import { type ReactElement, useState } from 'react';
import { Linking, View } from 'react-native';
import { Button } from '@/components/Button';
import { Row } from '@/components/Group';
import { Problem } from '@/components/Notice';
import { Text } from '@/components/Text';
import { Checkbox } from '@/components/Toggles';
import { useConfig, useMoney } from '@/hooks/useConfig';
import { useSaveProfile } from '@/hooks/useSaveProfile';
import { apiUrl } from '@/lib/api/address';

export function TermsStep(): ReactElement {
  const { operatorName, isDemo } = useConfig();
  const money = useMoney();
  const [isAccepted, setIsAccepted] = useState(false);
  const save = useSaveProfile();
  return (
    <>
      <Text color="muted">
        Rewards are paid in coins, and 100 coins are worth {money.worth(100)}
        {isDemo ? ' of play money' : ''}. This service is run by {operatorName}.
      </Text>
      <View className="rounded-control border border-line">
        <Row icon="document-text-outline" label="Terms of use" onPress={() => Linking.openURL(apiUrl('/terms'))} />
        <View className="h-px bg-line" />
        <Row icon="lock-closed-outline" label="Privacy policy" onPress={() => Linking.openURL(apiUrl('/privacy'))} />
      </View>
      <Checkbox label="I accept the terms and the privacy policy" value={isAccepted} onChange={setIsAccepted} />
      <Problem error={save.error} onRetry={save.retry} />
      <Button
        label="Finish"
        isBusy={save.isBusy}
        disabled={!isAccepted}
        onPress={() => save.run({ body: { acceptTerms: true } })}
      />
    </>
  );
}
