import type { FastifyError } from 'fastify';
import { faultOf, NUL_IN_TEXT } from '../database/errors';
import { invalid, Refusal } from '../refusal';

const FRAMEWORK_REFUSALS: Record<string, [code: string, message: string]> = {
  FST_ERR_CTP_INVALID_JSON_BODY: ['invalid_json', 'The request body is not valid JSON.'],
  FST_ERR_CTP_BODY_TOO_LARGE: ['too_large', 'The request is too large.'],
  FST_ERR_CTP_INVALID_MEDIA_TYPE: ['unsupported_type', 'Send the body as application/json.'],
};

/** Undefined for an error that is the server's own fault. */
export function asRefusal(error: FastifyError | Refusal): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (faultOf(error).code === NUL_IN_TEXT) return invalid('invalid_request', 'Text cannot hold a NUL character.');
  const status = error.statusCode ?? 500;
  if (status >= 500) return undefined;
  const [code, message] = FRAMEWORK_REFUSALS[error.code] ?? ['invalid_request', 'The request could not be read.'];
  return new Refusal(status, { code, message });
}
