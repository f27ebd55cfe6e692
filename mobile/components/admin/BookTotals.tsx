import type { Books } from '@vouch/contract/api/books';
import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { Fact, Section } from '@/components/Group';
import { Notice } from '@/components/Notice';
import { useMoney } from '@/hooks/useConfig';

function Side({ title, parts }: { title: string; parts: Record<string, number> }): ReactElement {
  const money = useMoney();
  return (
    <Section title={title}>
      <Card>
        {Object.entries(parts).map(([label, coins]) => (
          // Adding 0 turns a negated zero into a plain one.
          <Fact key={label} label={label} value={money.worth(coins + 0)} />
        ))}
        <Fact
          isTotal
          label="Total"
          value={money.worth(Object.values(parts).reduce((total, coins) => total + coins, 0))}
        />
      </Card>
    </Section>
  );
}

export function BookTotals({ books, checkedAt }: { books: Books; checkedAt: string }): ReactElement {
  return (
    <>
      {books.balanced ? (
        <Notice
          tone="success"
          icon="checkmark-circle-outline"
          title="The books balance"
          text={`Every account agrees with its entries, and every escrow with what it backs. Checked at ${checkedAt}.`}
        />
      ) : (
        <Notice
          role="alert"
          tone="danger"
          icon="warning-outline"
          title="The books do not balance"
          text={[
            'Pay nothing out until you have found the cause.',
            ...books.problems.map(({ message }) => message),
          ].join('\n\n')}
        />
      )}
      <Side
        title="What backs the coins"
        parts={{
          Received: books.receivedCoins,
          Reversed: -books.reversedCoins,
          'Paid out': -books.paidOutCoins,
          'Losses that you bear': books.lossCoins,
        }}
      />
      <Side
        title="Where the coins are"
        parts={{
          Balances: books.balanceCoins,
          Escrows: books.escrowCoins,
          'Approved, not paid': books.approvedCoins,
          'Owed after erasure': books.owedCoins,
        }}
      />
    </>
  );
}
