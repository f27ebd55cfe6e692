import { type DestinationStream, type Logger, pino } from 'pino';

export type Log = Logger;

/**
 * Database and mail errors quote the values that they were given, which may be contacts, codes or bank numbers.
 * Of those, only the code, the constraint and the place are logged.
 */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const quotesValues = 'query' in error || 'severity' in error || 'command' in error || error instanceof SyntaxError;
  return {
    type: error.constructor.name,
    message: quotesValues ? undefined : error.message,
    code: 'code' in error ? error.code : undefined,
    constraint: 'constraint' in error ? error.constraint : undefined,
    query: 'query' in error ? error.query : undefined,
    at: error.stack?.split(error.message).at(-1)?.trim(),
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

export function createLog(level: string, destination?: DestinationStream): Log {
  return pino({ level, base: undefined, serializers: { error: describeError } }, destination);
}
