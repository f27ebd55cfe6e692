import { channelOf } from '@vouch/contract/rules/channels';
import { countryOf } from '@vouch/contract/rules/contacts';
import { DAY_SECONDS } from '@vouch/contract/rules/time';
import type { Context } from '../context';
import { invalid, tooSoon } from '../refusal';
import { addToTally } from '../tallies';

const TEXTS_SENT = 'texts sent';

/** Texts cost the operator money, so a live server caps them. Gives the time to wait for when the cap is spent. */
export async function spendFromTextCap(ctx: Context, contact: string): Promise<Date | undefined> {
  if (channelOf(contact) === 'email' || ctx.settings.mode === 'demo') return undefined;
  const { count, endsAt } = await addToTally(ctx, TEXTS_SENT, DAY_SECONDS);
  return count > ctx.settings.TEXT_DAILY_CAP ? endsAt : undefined;
}

/** Refuses a contact that a message sent now would not reach. */
export async function requireReachable(ctx: Context, contact: string): Promise<void> {
  const { settings, courier } = ctx;
  const channel = channelOf(contact);
  if (!courier[channel]) {
    throw invalid(
      'channel_not_offered',
      channel === 'phone'
        ? 'This service sends no texts. Use an email address.'
        : 'This service sends no email. Use a phone number.',
      channel,
    );
  }
  if (channel === 'email' || settings.mode === 'demo') return;
  const country = countryOf(contact);
  if (!country || !(settings.TEXT_COUNTRIES ?? [settings.DEFAULT_COUNTRY]).includes(country)) {
    throw invalid('country_not_served', 'This service cannot text that number’s country.', channel);
  }
  const { count, endsAt } = await addToTally(ctx, TEXTS_SENT, DAY_SECONDS, 0);
  if (count >= settings.TEXT_DAILY_CAP) throw tooSoon('text_cap', 'No more texts can be sent today.', ctx.now, endsAt);
}
