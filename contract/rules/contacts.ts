import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';
import { channelOf } from './channels';
import type { Parsed } from './parsed';

const emailAddress = z.email({ pattern: z.regexes.html5Email });

/** Gives the one spelling that contacts are stored and compared in: a lower-case address, or an E.164 number. */
export function parseContact(typed: string, defaultCountry: CountryCode): Parsed<string> {
  // Contacts copied from a phone's address book come wrapped in invisible direction marks.
  const text = typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
  if (channelOf(text) === 'email') {
    const value = text.replace(/^mailto:/i, '').toLowerCase();
    const isComplete = emailAddress.safeParse(value).success && /@.+\.[^.]{2,}$/.test(value);
    return isComplete ? { value } : { problem: 'That email address is not complete. It looks like name@example.com.' };
  }
  // Most of the world dials 00 before a country code, whatever the default country dials.
  const phone = parsePhoneNumberFromString(text.replace(/^tel:/i, '').replace(/^00/, '+'), {
    defaultCountry,
    extract: false,
  });
  if (phone?.ext) return { problem: 'Leave out the extension: a text cannot reach one.' };
  if (phone?.isPossible()) return { value: phone.number };
  return /\p{L}/u.test(text)
    ? { problem: 'Enter a phone number, or an email address with its @.' }
    : { problem: 'That phone number has too few or too many digits. For another country, start with + and its code.' };
}

export function countryOf(phone: string): CountryCode | undefined {
  return parsePhoneNumberFromString(phone)?.country;
}

/** Addresses that reach one inbox give one value. Takes a contact from `parseContact`. */
export function inboxOf(contact: string): string {
  const [name = '', domain] = contact.split('@');
  if (!domain) return contact;
  const untagged = name.replace(/(?!^)\+.*/, '');
  const isGmail = domain === 'gmail.com' || domain === 'googlemail.com';
  return isGmail ? `${untagged.replaceAll('.', '')}@gmail.com` : `${untagged}@${domain}`;
}
