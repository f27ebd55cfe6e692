import fc from 'fast-check';
import { choice, command, pick } from './choices';
import type { Commands, World } from './world';

const KEY_LIFE_HOURS = 30 * 24;

function pickRepeatable(world: World, which: number) {
  return pick(
    world.history.filter(({ hour }) => world.hour - hour < KEY_LIFE_HOURS),
    which,
  );
}

export const generalCommands: Commands = {
  wait: command(4, { hours: fc.constantFrom(1, 1, 12, 23, 24, 72, 7 * 24, 14 * 24) }, (world, { hours }) => ({
    by: 'admin',
    call: 'POST /demo/clock',
    request: { body: { advanceSeconds: hours * 3600 } },
    apply: () => world.pass(hours),
  })),

  retry: command(6, { which: choice }, (world, { which }) => {
    const earlier = pickRepeatable(world, which);
    if (!earlier) return undefined;
    const { step, key, reply } = earlier;
    return { by: step.by, call: step.call, request: { ...step.request, key }, reply: reply.id && { id: reply.id } };
  }),

  'reuse a key': command(1, { which: choice }, (world, { which }) => {
    const earlier = pickRepeatable(world, which);
    if (!earlier) return undefined;
    return {
      by: earlier.step.by,
      call: 'POST /demo/coins',
      request: { body: { coins: 5 }, key: earlier.key },
      refusals: { idempotency_key_reused: true },
    };
  }),
};
