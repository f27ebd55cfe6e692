import type { Context, UserContext } from '../../platform/context';

/** What card payments need from the marketplace, which comes after the wallet and so is handed in. */
export interface CardOrders {
  /** The cents that the caller's order still needs by card. Refuses unless it is theirs and pending. */
  dueCents(ctx: UserContext, orderId: string): Promise<number>;
  /**
   * Card money has arrived. Locks the order and, if it still waits for these cents, takes them from `HOUSE.received`
   * and gives true. On false the buyer is credited with coins.
   */
  takePayment(ctx: Context, orderId: string, cents: number): Promise<boolean>;
}
