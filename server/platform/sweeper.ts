import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { contextOf, type Services } from './context';
import type { Sweep } from './sweeps';

const SWEEP_INTERVAL_MS = 15_000;
/** Causes that come in a burst share a few full runs, instead of each having a nearly empty one. */
const WAKE_DELAY_MS = 25;

export class Sweeper {
  private readonly lastRuns = new Map<Sweep, Promise<number>>();
  private readonly waitingRuns = new Map<Sweep, Promise<number>>();
  private readonly wakingNames = new Set<string>();
  private timer?: NodeJS.Timeout;
  private isStopped = false;

  constructor(
    private readonly services: Services,
    private readonly sweeps: Sweep[],
  ) {}

  /** Sweeps at once, to catch up after downtime, and from then on at an interval. */
  start(): void {
    const queueAll = (): void => this.sweeps.forEach((sweep) => void this.queue(sweep));
    queueAll();
    this.timer = setInterval(queueAll, SWEEP_INTERVAL_MS);
  }

  wake(name: string): void {
    if (this.wakingNames.has(name)) return;
    this.wakingNames.add(name);
    setTimeout(() => {
      this.wakingNames.delete(name);
      void this.run(name);
    }, WAKE_DELAY_MS);
  }

  async run(name: string): Promise<void> {
    await Promise.all(this.sweeps.filter((sweep) => sweep.name === name).map((sweep) => this.queue(sweep)));
  }

  /** Ends when nothing is due, including what one sweep made due for another. */
  async runAll(): Promise<void> {
    let handled: number;
    do {
      handled = 0;
      for (const sweep of this.sweeps) handled += await this.queue(sweep);
    } while (handled > 0);
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearInterval(this.timer);
    await Promise.all(this.lastRuns.values());
  }

  /** A sweep never overlaps itself, and all who ask while it runs share the one run that follows. */
  private queue(sweep: Sweep): Promise<number> {
    const waiting = this.waitingRuns.get(sweep);
    if (waiting) return waiting;
    const next = Promise.resolve(this.lastRuns.get(sweep)).then(() => {
      this.waitingRuns.delete(sweep);
      return this.drain(sweep);
    });
    this.waitingRuns.set(sweep, next);
    this.lastRuns.set(sweep, next);
    return next;
  }

  private async drain(sweep: Sweep): Promise<number> {
    let total = 0;
    try {
      while (!this.isStopped) {
        const handled = await sweep.run(contextOf(this.services));
        if (handled === 0) break;
        total += handled;
        await yieldToRequests();
      }
    } catch (error) {
      this.services.log.error({ error, sweep: sweep.name }, 'A sweep failed, and will run again');
    }
    return total;
  }
}
