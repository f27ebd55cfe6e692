export interface DatabaseFault {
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

/** The classes of SQLSTATE for trouble with the connection or the server, such as a shutdown, rather than with a statement. */
const OUTAGE = /^(08|25P03|5[38]|57P|XX)/;

/** Whether the database turned a statement down. After any other failure, it may have committed. */
export function wasRolledBack(error: unknown): boolean {
  const { code } = faultOf(error);
  return code !== undefined && !OUTAGE.test(code);
}

/** Bad data, a constraint, a deadlock, a wait for a lock or a refusal of the ledger's, none of which casts doubt on the connection. */
export function isEveryday(error: unknown): boolean {
  return /^(22|23|40|55P03|VC)/.test(faultOf(error).code ?? '');
}

/** For `.catch`: turns the breach of one constraint into a refusal, and lets other errors through. */
export function onConstraint(name: string, refusal: Error): (error: unknown) => never {
  return (error) => {
    throw faultOf(error).constraint === name ? refusal : error;
  };
}
