/** Resolves without a timer when `delayMs` is 0, and never when it is `Infinity`. */
export function waitMs(delayMs: number): Promise<void> {
  return new Promise((resolve) => {
    if (delayMs === 0) resolve();
    else if (delayMs !== Infinity) setTimeout(resolve, delayMs);
  });
}
