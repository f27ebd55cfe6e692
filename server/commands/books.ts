import { formatCount } from '@vouch/contract/rules/text';
import { doChore } from './chores';

export async function books(dataFolder: string): Promise<void> {
  const { balanced, problems, ...totals } = await doChore('books', dataFolder);
  const lines = [
    ['  received', totals.receivedCoins],
    ['- reversed', totals.reversedCoins],
    ['- paid out', totals.paidOutCoins],
    ['+ losses', totals.lossCoins],
    ['= balances', totals.balanceCoins],
    ['+ in escrow', totals.escrowCoins],
    ['+ approved, unpaid', totals.approvedCoins],
    ['+ owed', totals.owedCoins],
  ] as const;
  for (const [label, coins] of lines) console.log(`${label.padEnd(20)}${formatCount(coins).padStart(16)} coins`);
  console.log(balanced ? '\nThe books are balanced.' : '\nThe books DO NOT balance.');
  for (const { message } of problems) console.log(`  ${message}`);
  if (!balanced) process.exitCode = 1;
}
