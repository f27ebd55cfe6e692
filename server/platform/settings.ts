import { parseContact } from '@vouch/contract/rules/contacts';
import { type CountryCode, isSupportedCountry } from 'libphonenumber-js/min';
import { z } from 'zod';
import { OperatorError } from './operator-error';

export type Mode = 'demo' | 'live';

const list = z.string().transform((text) =>
  text
    .split(/[,;]/)
    .map((item) => item.trim())
    .filter(Boolean),
);
const webAddress = z.url({ protocol: /^https?$/, error: 'must start with https:// or http://' });
const secret = z
  .string({ error: 'is missing. Make one with: openssl rand -base64 32' })
  .min(32, 'must have 32 characters or more');
const hookSecret = z
  .string()
  .regex(/^whsec_[A-Za-z0-9+/]{32,}={0,2}$/, 'must be whsec_ and then the output of: openssl rand -base64 32');
const country = z
  .string()
  .toUpperCase()
  .refine(isSupportedCountry, 'must be a two-letter country code')
  .transform((code) => code as CountryCode);
const count = z.coerce
  .number({ error: 'must be a number' })
  .int('must be a whole number')
  .positive('must be 1 or more');

function hasTwoDecimals(currency: string): boolean {
  return (
    Intl.supportedValuesOf('currency').includes(currency) &&
    new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions().maximumFractionDigits === 2
  );
}

/** Where the data is. The commands that only read or move it need no more than this. */
const Storage = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  DATABASE_CONNECTIONS: count.default(16),
  S3_URL: webAddress.optional(),
  S3_ACCESS_KEY: z.string().default(''),
  S3_SECRET_KEY: z.string().default(''),
  S3_REGION: z.string().default('us-east-1'),
});

export type StorageSettings = z.output<typeof Storage>;

const Environment = Storage.extend({
  SECRET: secret,
  PUBLIC_URL: webAddress.transform((url) => url.replace(/\/+$/, '')).optional(),
  TRUSTED_PROXIES: list.default(['loopback']),
  REQUESTS_PER_MINUTE: count.default(1200),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error'], { error: 'must be debug, info, warn or error' })
    .default('info'),
  ADMIN_CONTACTS: list.default([]),
  CURRENCY: z
    .string()
    .toUpperCase()
    .refine(hasTwoDecimals, 'must be a currency with two decimals, such as USD')
    .default('USD'),
  DEFAULT_COUNTRY: country.default('US'),
  OPERATOR_NAME: z.string().default('Vouch'),
  OPERATOR_ADDRESS: z.string().optional(),
  SUPPORT_CONTACT: z.string().optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' }).optional(),
  MAIL_FROM: z.string().includes('@', 'must hold an email address').optional(),
  TEXT_HOOK_URL: webAddress.optional(),
  TEXT_HOOK_SECRET: hookSecret.optional(),
  TEXT_COUNTRIES: list.pipe(z.array(country)).optional(),
  TEXT_DAILY_CAP: count.default(500),
  CARD_HOOK_URL: webAddress.optional(),
  CARD_HOOK_SECRET: hookSecret.optional(),
  BANK_TRANSFER_DETAILS: z.string().optional(),
  PAYOUT_WAIT_DAYS: count.default(3),
});

/** The environment's own names are kept, so that a setting is found by the name that the docs give it. */
export type Settings = z.output<typeof Environment> & { mode: Mode };

const NEEDED_TOGETHER = [
  ['S3_URL', 'S3_ACCESS_KEY'],
  ['S3_URL', 'S3_SECRET_KEY'],
  ['TEXT_HOOK_URL', 'TEXT_HOOK_SECRET'],
  ['CARD_HOOK_URL', 'CARD_HOOK_SECRET'],
] as const;

function check<Checked>(
  schema: z.ZodType<Checked>,
  environment: NodeJS.ProcessEnv,
): { data?: Checked; problems: string[] } {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const { data, error } = schema.safeParse(given);
  const problems = error?.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`) ?? [];
  for (const [setting, companion] of NEEDED_TOGETHER) {
    if (given[setting] && !given[companion]) problems.push(`${companion} is missing, and ${setting} needs it`);
  }
  return { data, problems };
}

function settingsError(problems: string[]): OperatorError {
  return new OperatorError(['The settings need attention:', ...problems].join('\n  - '));
}

export function readStorageSettings(environment: NodeJS.ProcessEnv): StorageSettings {
  const { data, problems } = check(Storage, environment);
  if (!data || problems.length > 0) throw settingsError(problems);
  return data;
}

/** Checks every setting, and names all that are wrong at once. */
export function readSettings(mode: Mode, environment: NodeJS.ProcessEnv): Settings {
  const { data, problems } = check(Environment, environment);
  if (mode === 'live' && !environment.SMTP_URL?.trim() && !environment.TEXT_HOOK_URL?.trim()) {
    problems.push('There is no way to deliver sign-in codes. Set SMTP_URL for email, or TEXT_HOOK_URL for texts');
  }
  const admins = (data?.ADMIN_CONTACTS ?? []).flatMap((typed) => {
    const { value, problem } = parseContact(typed, data?.DEFAULT_COUNTRY ?? 'US');
    if (problem) problems.push(`ADMIN_CONTACTS holds “${typed}”. ${problem}`);
    return value ?? [];
  });
  if (!data || problems.length > 0) throw settingsError(problems);
  return { ...data, ADMIN_CONTACTS: admins, mode };
}
