import { contact as contactRule } from '@vouch/contract/api/accounts';
import { code as codeRule } from '@vouch/contract/api/fields';
import { CODE_LIMITS } from '@vouch/contract/rules/accounts';
import { describeWait } from '@vouch/contract/rules/time';
import type { ComponentChildren } from 'preact';
import { type CheckedCode, checkCode, type CodeUse, limitCodesByAddress, sendCode } from '../../accounts/codes';
import { readContact } from '../../accounts/contacts';
import type { Context } from '../../platform/context';
import type { Routes } from '../../platform/http/routes';
import { addPage, type PageRequest } from '../../platform/pages/add-page';
import { cardPage, type PageContent } from '../../platform/pages/page';
import { Field, Form, orBackTo, readField, typedIn } from './forms';

export interface Proof {
  checked: CheckedCode;
  /** For the next step's form. The code is checked again at each step, and spent by the one that acts. */
  carries: { contact: string; code: string };
}

export type ProvenStep = (ctx: Context, proof: Proof, request: PageRequest) => Promise<PageContent>;

interface Gate {
  path: `/${string}`;
  purpose: CodeUse['purpose'];
  title: string;
  intro: ComponentChildren;
  /** Each is posted to `<path>/<name>`. `review` is the one that the code form leads to. */
  steps: { review: ProvenStep } & Record<string, ProvenStep>;
}

function contactForm({ path, title, intro }: Gate, { courier }: Context, typed = '', problem?: string): PageContent {
  const label =
    courier.email && courier.phone ? 'Email address or phone number' : courier.email ? 'Email address' : 'Phone number';
  return cardPage(
    title,
    <>
      {intro}
      <Form action={path}>
        <Field name="contact" label={label} value={typed} problem={problem} autocomplete="username" required />
        <button>Send me a code</button>
      </Form>
    </>,
  );
}

function codeForm({ path }: Gate, { settings }: Context, contact: string, problem?: string): PageContent {
  return cardPage(
    'Enter your code',
    <>
      <p>
        We sent a code to <b>{contact}</b>. It works for {describeWait(CODE_LIMITS.lifeSeconds)}. Entering it changes
        nothing yet.
      </p>
      {settings.mode === 'demo' && (
        <p class="notice">
          The demo sends nothing.{' '}
          <a href={`/demo/outbox?contact=${encodeURIComponent(contact)}`} target="_blank" rel="noreferrer">
            Read the code here
          </a>
          .
        </p>
      )}
      <Form action={`${path}/review`} carries={{ contact }}>
        <Field name="code" label="Code" problem={problem} inputmode="numeric" autocomplete="one-time-code" required />
        <button>Continue</button>
      </Form>
      <Form action={path} carries={{ contact }}>
        <button class="grey">Send a new code</button>
      </Form>
    </>,
  );
}

/** Pages that ask for a contact and its code. Until the code is proven they never look for an account, so cannot tell of one. */
export function addCodeGate(routes: Routes, gate: Gate): void {
  const { path, purpose, steps } = gate;

  function withContact(
    ctx: Context,
    request: PageRequest,
    next: (contact: string) => Promise<PageContent>,
  ): Promise<PageContent> {
    return orBackTo(
      ({ message }) => contactForm(gate, ctx, typedIn(request, 'contact'), message),
      () => next(readContact(ctx, readField(request, 'contact', contactRule), 'contact')),
    );
  }

  addPage(routes, `GET ${path}`, async (ctx) => contactForm(gate, ctx));
  addPage(routes, `POST ${path}`, (ctx, request) =>
    withContact(ctx, request, async (contact) => {
      await limitCodesByAddress(ctx, request.ip);
      await sendCode(ctx, { contact, purpose });
      return codeForm(gate, ctx, contact);
    }),
  );
  for (const [name, step] of Object.entries(steps)) {
    addPage(routes, `GET ${path}/${name}`, async () => ({ redirectTo: path }));
    addPage(routes, `POST ${path}/${name}`, (ctx, request) =>
      withContact(ctx, request, (contact) =>
        orBackTo(
          ({ message }) => codeForm(gate, ctx, contact, message),
          async () => {
            const code = readField(request, 'code', codeRule);
            const checked = await checkCode(ctx, { contact, purpose }, code);
            return step(ctx, { checked, carries: { contact, code } }, request);
          },
        ),
      ),
    );
  }
}
