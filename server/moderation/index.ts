import type { Feature } from '../platform/feature';

export function moderation(_features: Feature[]): Feature {
  return { name: 'moderation' };
}
