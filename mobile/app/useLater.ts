import * as parts from './later';

export interface Later {
  /** Undefined until they have been fetched. */
  parts?: typeof parts;
  hasFailed?: boolean;
}

const later = { parts };

/** A phone has all its code at hand, and evaluates each module at its first use. */
export function useLater(): Later {
  return later;
}
