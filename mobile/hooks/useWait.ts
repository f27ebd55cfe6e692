import { useEffect, useState } from 'react';
import type { ApiError } from '@/lib/api/errors';

/** The whole seconds until a moment on this device's clock, counting down to 0. */
function useSecondsUntil(endMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const tick = (): void => {
      setNowMs(Date.now());
      if (Date.now() < endMs) timer = setTimeout(tick, 1000);
    };
    let timer = endMs ? setTimeout(tick) : undefined;
    return () => clearTimeout(timer);
  }, [endMs]);
  return Math.max(0, Math.ceil((endMs - nowMs) / 1000));
}

/** The seconds left of a 429's wait, or 0. */
export function useWait(error: ApiError | null | undefined): number {
  const waitSeconds = error?.retryAfterSeconds ?? 0;
  return Math.min(waitSeconds, useSecondsUntil(error && waitSeconds ? error.receivedAtMs + waitSeconds * 1000 : 0));
}
