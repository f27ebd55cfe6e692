import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Group, Row } from '@/components/Group';
import { Screen } from '@/components/Screen';
import { useWrite } from '@/hooks/useWrite';
import { apiUrl } from '@/lib/api/address';
import { signOut } from '@/lib/sign-out';
import { confirm } from '@/stores/dialog';
import { endSession, useMe } from '@/stores/session';

const WIPE_WARNING = 'Drafts that are not published yet are removed from this device.';

export function SettingsScreen(): ReactElement {
  const me = useMe();
  const revokeAll = useWrite('POST /auth/sign-out', { refresh: false, onSuccess: () => endSession() });

  async function signOutHere(): Promise<void> {
    if (await confirm({ title: 'Sign out?', message: WIPE_WARNING, confirmLabel: 'Sign out' })) await signOut();
  }

  async function signOutEverywhere(): Promise<void> {
    const message = `Every phone and browser will need a new code. ${WIPE_WARNING}`;
    if (await confirm({ title: 'Sign out everywhere?', message, confirmLabel: 'Sign out everywhere' })) {
      await revokeAll.run({ body: { everywhere: true } });
    }
  }

  return (
    <Screen title="Settings">
      <Group title="Account">
        <Row
          icon="at-outline"
          label="Sign-in contact"
          detail={me.contact}
          onPress={() => openScreen('ChangeContact')}
        />
        <Row icon="options-outline" label="Interests" onPress={() => openScreen('Interests')} />
        <Row icon="ban-outline" label="Blocked people" onPress={() => openScreen('Blocked')} />
      </Group>
      <Group title="Wallet">
        <Row icon="finger-print-outline" label="PIN and biometrics" onPress={() => openScreen('Security')} />
        <Row icon="business-outline" label="Bank account" onPress={() => openScreen('LinkBank')} />
      </Group>
      <Group title="Help and policies">
        <Row icon="help-buoy-outline" label="Support" onPress={() => Linking.openURL(apiUrl('/support'))} />
        <Row icon="document-text-outline" label="Terms of use" onPress={() => Linking.openURL(apiUrl('/terms'))} />
        <Row icon="lock-closed-outline" label="Privacy policy" onPress={() => Linking.openURL(apiUrl('/privacy'))} />
      </Group>
      <Group>
        <Row icon="log-out-outline" label="Sign out" onPress={signOutHere} />
        <Row
          icon="phone-portrait-outline"
          label="Sign out everywhere"
          disabled={revokeAll.isBusy}
          onPress={signOutEverywhere}
        />
        <Row
          isDestructive
          icon="trash-outline"
          label="Delete account"
          detail="Or download your data first"
          onPress={() => openScreen('DeleteAccount')}
        />
      </Group>
    </Screen>
  );
}
