import rateLimit, { type FastifyRateLimitStore } from '@fastify/rate-limit';
import { secondsAfter } from '@vouch/contract/rules/time';
import type { FastifyInstance } from 'fastify';
import { LruMap } from 'toad-cache';
import { contextOf, type Services } from '../context';
import { tooSoon } from '../refusal';
import { addToTally } from '../tallies';

const WINDOW_SECONDS = 60;
const MAX_ADDRESSES = 5000;
/** A process adds to the shared tally in this many steps, so most requests need no trip to the database. */
const STEPS_TO_LIMIT = 50;

interface Window {
  /** All processes' requests, when this one last added its own. */
  sharedCount: number;
  unsharedCount: number;
  endsAt: Date;
}

interface Count {
  current: number;
  ttl: number;
}

/** Gives the way to count a request. Each further process can let an address pass its limit by up to two steps. */
function requestCounter(services: Services): (address: string) => Promise<Count> {
  const limit = services.settings.REQUESTS_PER_MINUTE;
  const step = Math.ceil(limit / STEPS_TO_LIMIT);
  const windows = new LruMap<Window>(MAX_ADDRESSES);

  async function share(address: string, window: Window): Promise<void> {
    const name = services.secrets.digest('requests by address', address);
    const { count, endsAt } = await addToTally(contextOf(services), name, WINDOW_SECONDS, step);
    Object.assign(window, { sharedCount: count, unsharedCount: window.unsharedCount - step, endsAt });
  }

  return async (address) => {
    const now = services.clock.now();
    let window = windows.get(address);
    if (!window || window.endsAt <= now) {
      window = { sharedCount: 0, unsharedCount: 0, endsAt: secondsAfter(now, WINDOW_SECONDS) };
      windows.set(address, window);
    }
    window.unsharedCount += 1;
    // A flood past the limit costs the database nothing, and without a database each process still counts its own.
    if (window.unsharedCount % step === 0 && window.sharedCount + window.unsharedCount <= limit) {
      await share(address, window).catch((error: unknown) => services.log.warn({ error }, 'Requests were not tallied'));
    }
    return { current: window.sharedCount + window.unsharedCount, ttl: window.endsAt.getTime() - now.getTime() };
  };
}

/** Holds each network address to `REQUESTS_PER_MINUTE`, over all processes together. */
export async function limitRequests(app: FastifyInstance, services: Services): Promise<void> {
  const { settings, clock } = services;
  const countRequest = requestCounter(services);
  await app.register(rateLimit, {
    global: false,
    allowList: ({ routeOptions }) => routeOptions.config.rateLimit === false,
    max: settings.REQUESTS_PER_MINUTE,
    store: class implements FastifyRateLimitStore {
      incr(address: string, answer: (error: Error | null, count?: Count) => void): void {
        countRequest(address).then((count) => answer(null, count), answer);
      }
      child(): FastifyRateLimitStore {
        return this;
      }
    },
    errorResponseBuilder: (_request, { ttl }) =>
      tooSoon(
        'too_many_requests',
        'Too many requests came from your network.',
        clock.now(),
        secondsAfter(clock.now(), ttl / 1000),
      ),
  });
  // As a hook of the whole app it runs before a route's own, so requests with a bad token count too.
  app.addHook('onRequest', app.rateLimit());
}
