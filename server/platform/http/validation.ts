import { z } from 'zod';
import { invalid, notFound, type Refusal } from '../refusal';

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

const compiledSchemas = new WeakMap<z.ZodType, z.ZodType>();

/** At first use, so that a start does not wait for hundreds of schemas. */
function compiled(schema: z.ZodType): z.ZodType {
  if (!compiledSchemas.has(schema)) compiledSchemas.set(schema, z.compile(schema));
  return compiledSchemas.get(schema) ?? schema;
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
    const { data, error } = compiled(schema).safeParse(input ?? {}, { error: describeIssue });
    const issue = error?.issues[0];
    if (!issue) return { value: data };
    return {
      error:
        httpPart === 'params' ? notFound('item') : invalid('invalid_request', issue.message, issue.path[0]?.toString()),
    };
  };
}

/** Fastify's serializer. A reply holds only the fields that its schema names, whatever else its rows had. */
export function serializerFor({ schema }: { schema: z.ZodType }): (reply: unknown) => string {
  return (reply) => JSON.stringify(compiled(schema).parse(reply));
}
