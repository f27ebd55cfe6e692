import fc from 'fast-check';
import { expect, it } from 'vitest';
import { inboxOf, parseContact } from './contacts';

const seeded = { seed: 20270106, numRuns: 300 };

it('reads a phone number alike whatever stands between its digits', () => {
  const gaps = fc.array(fc.constantFrom('', ' ', '-', '.', '\u00A0', '–'), { minLength: 3, maxLength: 3 });
  fc.assert(
    fc.property(
      fc.constantFrom('+1', '001', '1', ''),
      gaps,
      fc.integer({ min: 1000, max: 9999 }),
      (prefix, [a, b, c], last) => {
        expect(parseContact(` ${prefix}${prefix && a}(415)${b}555${c}${last} `, 'US')).toEqual({
          value: `+1415555${last}`,
        });
      },
    ),
    seeded,
  );
});

it('reads its own result as itself, for anything that it accepts', () => {
  fc.assert(
    fc.property(
      fc.oneof(
        fc.emailAddress(),
        fc.string({ unit: fc.constantFrom(...'+0123456789 ()'), minLength: 9, maxLength: 16 }),
      ),
      (typed) => {
        const { value } = parseContact(typed, 'US');
        return value === undefined || parseContact(value, 'GB').value === value;
      },
    ),
    seeded,
  );
});

it('counts tags, Gmail’s dots and googlemail.com as one inbox, and other dots as another', () => {
  expect(new Set(['a.na@gmail.com', 'ana+jobs@gmail.com', 'an.a+x+y@googlemail.com'].map(inboxOf))).toEqual(
    new Set(['ana@gmail.com']),
  );
  expect(['a.na@example.com', 'ana+x@example.com', '+14155552671'].map(inboxOf)).toEqual([
    'a.na@example.com',
    'ana@example.com',
    '+14155552671',
  ]);
});
