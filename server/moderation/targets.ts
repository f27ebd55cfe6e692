import type { ReportTargetType } from '@vouch/contract/rules/moderation';
import type { Context } from '../platform/context';
import type { Feature, Reportable, Reported } from '../platform/feature';

/** What the features, taken together, can tell about a reported thing and do to it. */
export interface Targets {
  describe(ctx: Context, type: ReportTargetType, id: string): Promise<Reported | undefined>;
  isRemovable(type: ReportTargetType): boolean;
  remove(ctx: Context, type: ReportTargetType, id: string): Promise<void>;
}

export function targetsOf(features: Feature[]): Targets {
  const partsOf = (type: ReportTargetType): Reportable[] =>
    features.flatMap((feature) => feature.reportable?.[type] ?? []);
  return {
    describe: async (ctx, type, id) =>
      partsOf(type)
        .find((part) => part.describe)
        ?.describe?.(ctx, id),
    isRemovable: (type) => partsOf(type).some((part) => part.remove),
    async remove(ctx, type, id) {
      for (const part of partsOf(type).reverse()) await part.remove?.(ctx, id);
    },
  };
}
