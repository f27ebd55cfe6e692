import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes, randomInt } from 'node:crypto';

/** Everything that is keyed by the `SECRET` setting. */
export interface Secrets {
  /** A keyed hash. The purpose keeps equal values with different uses apart; further parts can salt it. */
  digest(purpose: string, ...parts: string[]): string;
  seal(plain: string): string;
  unseal(sealed: string): string;
}

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export function createSecrets(secret: string): Secrets {
  const deriveKey = (use: string): Buffer => Buffer.from(hkdfSync('sha256', secret, 'vouch', use, 32));
  const digestKey = deriveKey('digest');
  const sealKey = deriveKey('seal');
  return {
    digest: (...parts) => createHmac('sha256', digestKey).update(JSON.stringify(parts)).digest('base64url'),
    seal(plain) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv('aes-256-gcm', sealKey, nonce);
      return Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]).toString('base64url');
    },
    unseal(sealed) {
      const bytes = Buffer.from(sealed, 'base64url');
      const decipher = createDecipheriv('aes-256-gcm', sealKey, bytes.subarray(0, NONCE_BYTES));
      decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
      return Buffer.concat([decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]).toString();
    },
  };
}

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** For references that people read and type. */
export function randomCharacters(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}
