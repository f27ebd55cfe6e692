import { create } from 'zustand';
import { accountStorage, openAccount } from './account';

interface AccountStore<Value> {
  /** The initial value until the stored one is loaded. */
  useValue: () => Value;
  useIsLoaded: () => boolean;
  read: () => Promise<Value>;
  /** Settles once the change is stored. Changes run one at a time. */
  update: (change: (value: Value) => Value) => Promise<void>;
}

/** A zustand store of JSON that is kept for each account, across restarts. */
export function createAccountStore<Value>(name: string, initial: Value): AccountStore<Value> {
  const useStore = create(() => ({ value: initial, isLoaded: false }));
  let queue: Promise<unknown> = Promise.resolve();

  // Storage is read afresh each time, because another browser tab may have written to it.
  function enqueue(change?: (value: Value) => Value): Promise<Value> {
    const account = openAccount.getState();
    const storage = accountStorage();
    const done = queue.then(async () => {
      const json = await storage.getItem(name);
      const before = json === null ? initial : (JSON.parse(json) as Value);
      const value = change ? change(before) : before;
      if (change) await storage.setItem(name, JSON.stringify(value));
      if (account === openAccount.getState()) useStore.setState({ value, isLoaded: true });
      return value;
    });
    queue = done.catch(() => undefined);
    return done;
  }

  function load(): void {
    useStore.setState({ value: initial, isLoaded: false });
    void enqueue();
  }

  openAccount.subscribe(load);
  load();

  return {
    useValue: () => useStore((state) => state.value),
    useIsLoaded: () => useStore((state) => state.isLoaded),
    read: () => enqueue(),
    update: async (change) => void (await enqueue(change)),
  };
}
