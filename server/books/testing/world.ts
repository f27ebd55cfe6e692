import type { CallName } from '@vouch/contract/api';
import type { Arbitrary } from 'fast-check';
import type { Client, TestRequest } from '../../testing/client';

// The model takes no number and no rule from the product: it is a second statement of them.

export interface Holder {
  client: Client;
  listingId: string;
  isFrozen: boolean;
  available: number;
  pending: number;
  escrow: number;
}

/** One request, and what the model says of it. */
export interface Step {
  by: Holder | 'admin';
  call: CallName;
  request: TestRequest;
  /** Each refusal, and whether it applies. The server may name any that does, and must succeed if none does. */
  refusals?: Record<string, boolean>;
  reply?: object;
  /** Changes the model after a success. */
  apply?(reply: any): unknown;
}

/** Gives nothing when the world has nothing yet for it to act on. */
export type Plan = (world: World) => Step | undefined;
export type Commands = Record<string, { weight: number; arbitrary: Arbitrary<Plan> }>;

export class World {
  hour = 0;
  /** The operator's side of the books. */
  house = { received: 0, reversed: 0, paidOut: 0, losses: 0, approved: 0, orderEscrow: 0 };
  /** Requests that succeeded, for sending again. */
  history: { step: Step; key: string; hour: number; reply: any }[] = [];
  private timers: { dueHour: number; fire(): void }[] = [];
  private readonly lists = new Map<string, unknown[]>();

  constructor(readonly holders: Holder[]) {}

  /** The things of one kind, such as Asks, that have been made so far. */
  list<Thing>(kind: string): Thing[] {
    if (!this.lists.has(kind)) this.lists.set(kind, []);
    return this.lists.get(kind) as Thing[];
  }

  after(hours: number, fire: () => void) {
    this.timers.push({ dueHour: this.hour + hours, fire });
  }

  pass(hours: number) {
    this.hour += hours;
    const due = this.timers.filter(({ dueHour }) => dueHour <= this.hour);
    this.timers = this.timers.filter((timer) => !due.includes(timer));
    for (const { fire } of due) fire();
  }

  books() {
    const sum = (part: 'available' | 'pending' | 'escrow') =>
      this.holders.reduce((total, each) => total + each[part], 0);
    return {
      receivedCoins: this.house.received,
      reversedCoins: this.house.reversed,
      paidOutCoins: this.house.paidOut,
      lossCoins: this.house.losses,
      balanceCoins: sum('available') + sum('pending'),
      escrowCoins: sum('escrow') + this.house.orderEscrow,
      approvedCoins: this.house.approved,
      owedCoins: 0,
    };
  }
}
