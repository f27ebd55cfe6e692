import { create } from 'zustand';
import { createAccountStore } from '@/lib/storage/account-store';

export interface PinRequest {
  /** What was wrong with the last PIN. */
  problem?: string;
  /** Missing while the last PIN is being checked. */
  answer?: (pin: string | undefined) => void;
}

export const usePinRequest = create<{ current?: PinRequest }>(() => ({}));

/** Gives the typed PIN, or undefined if the person backed out. The sheet stays open until it is dismissed. */
export function askPin(problem?: string): Promise<string | undefined> {
  return new Promise((resolve) => {
    const answer = (pin: string | undefined): void => {
      usePinRequest.setState({ current: {} });
      resolve(pin);
    };
    usePinRequest.setState({ current: { problem, answer } });
  });
}

export function dismissPinRequest(): void {
  usePinRequest.getState().current?.answer?.(undefined);
  usePinRequest.setState({ current: undefined });
}

/** Which of the account's biometric devices this one is. */
export const thisDevice = createAccountStore<string | null>('wallet-device', null);
