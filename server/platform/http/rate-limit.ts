import { setTimeout as sleep } from 'node:timers/promises';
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
const TALLY_WAIT_MS = 2000;

interface Window {
  ownCount: number;
  /** Other processes' requests, when this one last added its own. */
  othersCount: number;
  endsAt: Date;
  /** Ends with the newest step's trip. False once the database has failed, and then this window counts alone. */
  isShared: Promise<boolean>;
}

interface Count {
  current: number;
  ttl: number;
}

/** Gives the way to count a request. With several processes, each can let up to one step past the limit. */
function requestCounter(services: Services): (address: string) => Promise<Count> {
  const limit = services.settings.REQUESTS_PER_MINUTE;
  const step = Math.ceil(limit / STEPS_TO_LIMIT);
  const windows = new LruMap<Window>(MAX_ADDRESSES);

  async function shareStep(address: string, window: Window, upToPlace: number): Promise<boolean> {
    // A flood past the limit costs the database nothing.
    if (upToPlace + window.othersCount > limit) return true;
    const name = services.secrets.digest('requests by address', address);
    const tally = await Promise.race([
      addToTally(contextOf(services), name, WINDOW_SECONDS, step),
      sleep(TALLY_WAIT_MS, undefined, { ref: false }).then(() => Promise.reject(new Error('No answer came in time'))),
    ]).catch((error: unknown) =>
      services.log.warn(
        { error },
        'The database did not tally an address’s requests, so this process counts them alone',
      ),
    );
    if (!tally) return false;
    if (upToPlace === step) window.endsAt = tally.endsAt;
    window.othersCount = Math.max(tally.count - upToPlace, 0);
    return true;
  }

  function windowOf(address: string, now: Date): Window {
    const open = windows.get(address);
    if (open && open.endsAt > now) return open;
    const window = {
      ownCount: 0,
      othersCount: 0,
      endsAt: secondsAfter(now, WINDOW_SECONDS),
      isShared: Promise.resolve(true),
    };
    windows.set(address, window);
    return window;
  }

  return async (address) => {
    const now = services.clock.now();
    const window = windowOf(address, now);
    const place = (window.ownCount += 1);
    if (place % step === 0) {
      window.isShared = window.isShared.then((isShared) => isShared && shareStep(address, window, place));
    }
    // Requests wait behind the step before them, or a burst would pass before any answer came.
    await window.isShared;
    return { current: place + window.othersCount, ttl: window.endsAt.getTime() - now.getTime() };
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
