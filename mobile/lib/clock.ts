/** The header has whole seconds and takes time to arrive, so a smaller difference is noise. */
const NOISE_MS = 3000;

let offsetMs = 0;

export function followServerClock(dateHeader: string | null): void {
  const measuredMs = Date.parse(dateHeader ?? '') - Date.now();
  if (Math.abs(measuredMs - offsetMs) > NOISE_MS) offsetMs = measuredMs;
}

/** The server's time. Deadlines are judged by it, whatever this device's clock says. */
export function serverNow(): Date {
  return new Date(Date.now() + offsetMs);
}
