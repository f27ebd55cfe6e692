interface DatabaseFault {
  /** The SQLSTATE. */
  code?: string;
  constraint?: string;
  detail?: string;
}

export const DEADLOCK = '40P01';
export const NUL_IN_TEXT = '22021';

/** Drizzle wraps the driver's error, which holds the facts. Empty for any other error. */
export function faultOf(error: unknown): DatabaseFault {
  if (!(error instanceof Error)) return {};
  return 'severity' in error ? (error as DatabaseFault) : faultOf(error.cause);
}

/** For `.catch`: turns the breach of one constraint into a refusal, and lets other errors through. */
export function onConstraint(name: string, refusal: Error): (error: unknown) => never {
  return (error) => {
    throw faultOf(error).constraint === name ? refusal : error;
  };
}
