import type { FastifyError } from 'fastify';
import { z } from 'zod';
import { faultOf, NUL_IN_TEXT } from '../database/errors';
import { invalid, notFound, Refusal } from '../refusal';

const TYPE_NAMES: Record<string, string> = {
  string: 'text',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
  object: 'a JSON object',
};

/** Words for the faults that a schema has no message of its own for. */
function describeIssue(issue: z.core.$ZodRawIssue): string {
  const name = issue.path?.length ? `“${issue.path.join('.')}”` : 'The request';
  if (issue.input === undefined) return `${name} is missing.`;
  switch (issue.code) {
    case 'invalid_type':
      return `${name} must be ${TYPE_NAMES[issue.expected] ?? issue.expected}.`;
    case 'invalid_value':
      return `${name} must be one of: ${issue.values.join(', ')}.`;
    case 'too_big':
      return `${name} is over its limit of ${issue.maximum}.`;
    case 'too_small':
      return `${name} is under its minimum of ${issue.minimum}.`;
    default:
      return `${name} is not valid.`;
  }
}

/** Fastify's validator for one part of a request. A call with no body is read as one with an empty object. */
export function validatorFor({
  schema,
  httpPart,
}: {
  schema: z.ZodType;
  httpPart?: string;
}): (input: unknown) => { value: unknown } | { error: Refusal } {
  return (input) => {
    const { data, error } = schema.safeParse(input ?? {}, { error: describeIssue });
    const issue = error?.issues[0];
    if (!issue) return { value: data };
    return {
      error:
        httpPart === 'params' ? notFound('item') : invalid('invalid_request', issue.message, issue.path[0]?.toString()),
    };
  };
}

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
