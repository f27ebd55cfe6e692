import type { WalletSecurity } from '@vouch/contract/api/wallet';
import { type ReactElement, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/Button';
import { Group, Row } from '@/components/Group';
import { SwitchRow } from '@/components/Toggles';
import { useAction } from '@/hooks/useWrite';
import { call } from '@/lib/api/client';
import { hasBiometrics, passBiometrics } from '@/lib/biometrics';
import { formatDate } from '@/lib/dates';
import { randomKey } from '@/lib/random-key';
import { thisDevice } from '@/stores/wallet';
import { withPin } from './confirmation';
import { dropDeviceSecret, keepDeviceSecret } from './device-secret';

const ROW = { icon: 'finger-print', label: 'Face or fingerprint' } as const;
const DEVICE_NAME = Platform.OS === 'ios' ? 'iPhone or iPad' : 'Android device';

async function enrol(): Promise<void> {
  if (!(await passBiometrics('Use biometrics for your wallet', 'Cancel'))) return;
  const deviceSecret = randomKey();
  // No idempotency key: a replay would name an earlier attempt's secret, which this device never kept.
  const device = await withPin((pin) =>
    call('POST /wallet/devices', { body: { name: DEVICE_NAME, deviceSecret, pin } }, { key: null }),
  );
  if (device) await keepDeviceSecret(device.id, deviceSecret);
}

async function revoke(id: string): Promise<void> {
  await call('DELETE /wallet/devices/:id', { params: { id } });
  if (id === (await thisDevice.read())) await dropDeviceSecret();
}

export function BiometricsGroup({ hasPin, devices }: WalletSecurity): ReactElement {
  const [isSupported, setIsSupported] = useState(false);
  useEffect(() => void hasBiometrics().then(setIsSupported), []);
  const ownId = thisDevice.useValue();
  const own = devices.find(({ id }) => id === ownId);
  const turnOn = useAction(enrol);
  const remove = useAction(revoke);

  return (
    <Group title="Biometrics" note="Resetting your PIN turns biometrics off on every device.">
      {isSupported || own ? (
        <SwitchRow
          {...ROW}
          detail={hasPin ? 'Confirm payments without typing your PIN' : 'Set a PIN first'}
          value={!!own}
          disabled={!hasPin || turnOn.isBusy || remove.isBusy}
          onChange={() => void (own ? remove.run(own.id) : turnOn.run())}
        />
      ) : (
        <Row {...ROW} detail="Not available on this device" />
      )}
      {devices
        .filter((device) => device !== own)
        .map(({ id, name, createdAt }) => (
          <Row
            key={id}
            icon="phone-portrait-outline"
            label={name}
            detail={`Turned on ${formatDate(createdAt)}`}
            right={
              <Button
                capsule
                variant="grey"
                label="Remove"
                aria-label={`Remove ${name}`}
                onPress={() => remove.run(id)}
              />
            }
          />
        ))}
    </Group>
  );
}
