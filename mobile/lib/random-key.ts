import { getRandomValues } from 'expo-crypto';

/** 128 random bits. `randomUUID` is missing from pages served over plain HTTP, as the demo is on a local network. */
export function randomKey(): string {
  return Array.from(getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
