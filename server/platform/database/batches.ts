import type { Context } from '../context';
import type { Db } from './database';

export const MAX_BATCH_ITEMS = 100;
/** A trip to the database costs about as much as this many items in it. */
const WORTHWHILE_ITEMS = 5;
/** A batch that waits on a lock holds up others for no longer than this. */
const OVERTAKE_AFTER_MS = 25;

interface Waiter<Item, Result> {
  ctx: Context;
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

type Run<Item, Result> = (ctx: Context, items: Item[]) => Promise<Result[]>;
type Clashes<Item> = (one: Item, other: Item) => boolean;

/** The calls of one kind that wait for the database. It has as many batches under way as it has lanes. */
class Line<Item, Result> {
  private waiters: Waiter<Item, Result>[] = [];
  private isAboutToMove = false;
  private busyLanes = 0;
  private lastBatchSize = 0;

  constructor(
    private readonly run: Run<Item, Result>,
    private readonly clashes: Clashes<Item>,
    private readonly lanes: number,
  ) {}

  join(waiter: Waiter<Item, Result>): void {
    this.waiters.push(waiter);
    this.move();
  }

  /** Another lane opens for a worthwhile batch, or for one as large as the last, which is all that few clients can fill. */
  private get canMove(): boolean {
    const enough = this.busyLanes === 0 ? 1 : Math.min(this.lastBatchSize, WORTHWHILE_ITEMS);
    return this.busyLanes < this.lanes && this.waiters.length >= enough;
  }

  /** A first batch leaves after this turn of the event loop, which may bring more calls. A further one is full enough. */
  private move(): void {
    if (this.isAboutToMove || !this.canMove) return;
    if (this.busyLanes > 0) return void this.serve(this.takeBatch());
    this.isAboutToMove = true;
    setImmediate(() => {
      this.isAboutToMove = false;
      void this.serve(this.takeBatch());
      this.move();
    });
  }

  private takeBatch(): Waiter<Item, Result>[] {
    const batch: Waiter<Item, Result>[] = [];
    const left: Waiter<Item, Result>[] = [];
    for (const waiter of this.waiters) {
      const fits = batch.length < MAX_BATCH_ITEMS && !batch.some(({ item }) => this.clashes(item, waiter.item));
      (fits ? batch : left).push(waiter);
    }
    this.waiters = left;
    return batch;
  }

  private async serve(batch: Waiter<Item, Result>[]): Promise<void> {
    let hasMovedOn = false;
    const moveOn = (): void => {
      if (hasMovedOn) return;
      hasMovedOn = true;
      this.busyLanes -= 1;
      this.move();
    };
    this.busyLanes += 1;
    this.lastBatchSize = batch.length;
    const overtaking = setTimeout(moveOn, OVERTAKE_AFTER_MS);
    try {
      const newest = batch.at(-1) as Waiter<Item, Result>;
      const results = await this.run(
        newest.ctx,
        batch.map(({ item }) => item),
      );
      batch.forEach(({ resolve }, index) => resolve(results[index] as Result));
    } catch (error) {
      batch.forEach(({ reject }) => reject(error));
    }
    clearTimeout(overtaking);
    moveOn();
  }
}

/**
 * Serves the calls that arrive together, or while an earlier batch is under way, with one trip to the database.
 * A call to a quiet server waits for nothing. `run` gives a result for each item, in their order.
 * An item that `clashes` with one in the batch is left for the next. Up to `lanes` batches run side by side.
 */
export function batched<Item, Result>(
  run: Run<Item, Result>,
  clashes: Clashes<Item> = () => false,
  lanes = 1,
): (ctx: Context, item: Item) => Promise<Result> {
  // A transaction has a handle of its own, so its calls never share a batch with anyone else's, or wait for one.
  const lines = new WeakMap<Db, Line<Item, Result>>();
  function openLine(db: Db): Line<Item, Result> {
    const line = new Line(run, clashes, lanes);
    lines.set(db, line);
    return line;
  }
  return (ctx, item) =>
    new Promise((resolve, reject) => (lines.get(ctx.db) ?? openLine(ctx.db)).join({ ctx, item, resolve, reject }));
}
