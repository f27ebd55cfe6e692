import { ApiError } from '@/lib/api/errors';
import { askPin, dismissPinRequest } from '@/stores/wallet';
import { dropDeviceSecret, unlockDeviceSecret } from './device-secret';

interface Proof {
  pin?: string;
  deviceSecret?: string;
}

/** For `.catch`: gives the one refusal that the caller can answer, and lets any other error through. */
function refusedWith(code: string): (error: unknown) => ApiError {
  return (error) => {
    if (error instanceof ApiError && error.code === code) return error;
    throw error;
  };
}

/** Asks for the PIN until `send` takes it. Gives undefined if the person backs out. */
export async function withPin<Result>(send: (pin: string) => Promise<Result>): Promise<Result | undefined> {
  try {
    let pin = await askPin();
    while (pin) {
      const outcome = await send(pin).catch(refusedWith('wrong_pin'));
      if (!(outcome instanceof ApiError)) return outcome;
      pin = await askPin(outcome.message);
    }
    return undefined;
  } finally {
    dismissPinRequest();
  }
}

/**
 * Sends with no proof first, so that the server names any other problem before the person is asked for anything.
 * If it wants proof, biometrics come next, and then the PIN. Gives undefined if the person backs out.
 */
export async function withConfirmation<Result>(send: (proof: Proof) => Promise<Result>): Promise<Result | undefined> {
  const unproven = await send({}).catch(refusedWith('pin_needed'));
  if (!(unproven instanceof ApiError)) return unproven;

  const deviceSecret = await unlockDeviceSecret();
  if (deviceSecret) {
    const byDevice = await send({ deviceSecret }).catch(refusedWith('device_revoked'));
    if (!(byDevice instanceof ApiError)) return byDevice;
    await dropDeviceSecret();
  }
  return withPin((pin) => send({ pin }));
}
