import type { ComponentChildren, InputHTMLAttributes, VNode } from 'preact';
import type { PageRequest } from '../../platform/pages/add-page';
import type { PageContent } from '../../platform/pages/page';
import { invalid, Refusal } from '../../platform/refusal';

/** What was typed in one field of a form, unchecked. */
export function typedIn({ body }: PageRequest, name: string): string {
  const value = (body as Record<string, unknown> | null | undefined)?.[name];
  return typeof value === 'string' ? value : '';
}

/** Reads a field by the API's own rule for it. */
export function readField<Value>(
  request: PageRequest,
  name: string,
  rule: { safeParse(input: string): { data?: Value; error?: { issues: { message: string }[] } } },
): Value {
  const { data, error } = rule.safeParse(typedIn(request, name));
  if (data === undefined) throw invalid('invalid_request', error?.issues[0]?.message ?? 'That is not valid.', name);
  return data;
}

/** Shows a refusal on the form that it came from, so that nothing has to be typed again. */
export async function orBackTo(
  form: (problem: Refusal) => PageContent,
  step: () => Promise<PageContent>,
): Promise<PageContent> {
  try {
    return await step();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { ...form(error), status: error.status };
  }
}

interface FormProps {
  action: string;
  /** Carried from step to step in the form, as the pages set no cookie. */
  carries?: Record<string, string>;
  children: ComponentChildren;
}

export function Form({ action, carries = {}, children }: FormProps): VNode {
  return (
    <form method="post" action={action}>
      {Object.entries(carries).map(([name, value]) => (
        <input type="hidden" name={name} value={value} />
      ))}
      {children}
    </form>
  );
}

type FieldProps = Pick<InputHTMLAttributes, 'value' | 'autocomplete' | 'inputmode' | 'required'> & {
  name: string;
  label: string;
  problem?: string;
};

export function Field({ name, label, problem, ...input }: FieldProps): VNode {
  const problemId = problem && `${name}-problem`;
  return (
    <>
      <label for={name}>{label}</label>
      <input
        id={name}
        name={name}
        autocapitalize="off"
        aria-invalid={!!problem}
        aria-describedby={problemId}
        {...input}
      />
      {problem && (
        <p id={problemId} class="problem" role="alert">
          {problem}
        </p>
      )}
    </>
  );
}
