import fc from 'fast-check';
import type { Commands, Step, World } from './world';

/** Stands for one of a list whose length is not known until the command runs. */
export const choice = fc.nat(999);

/** Mostly everyday sums, with some at the cashout limits. */
export const coins = fc.oneof(
  { weight: 4, arbitrary: fc.integer({ min: 1, max: 3_000 }) },
  { weight: 1, arbitrary: fc.constantFrom(1, 499, 500, 25_000, 25_001, 50_000, 50_001) },
);

export function pick<Thing>(things: Thing[], chosen: number): Thing | undefined {
  return things[chosen % things.length];
}

/** Three times in four one that `isLikely` to work, so that runs get deep. Otherwise any. */
export function pickMostly<Thing>(things: Thing[], chosen: number, isLikely: (thing: Thing) => boolean) {
  return pick(chosen % 4 === 3 ? things : things.filter(isLikely), Math.floor(chosen / 4));
}

export function command<Input>(
  weight: number,
  inputs: { [Name in keyof Input]: fc.Arbitrary<Input[Name]> },
  plan: (world: World, input: Input) => Step | undefined,
): Commands[string] {
  const arbitrary = fc
    .record(inputs)
    .map((input) => Object.assign((world: World) => plan(world, input as Input), { input }));
  return { weight, arbitrary };
}
