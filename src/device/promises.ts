export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`The native call did not settle within ${timeoutMs} ms`);
    this.name = 'TimeoutError';
  }
}

/** Rejects with a `TimeoutError` unless `promise` settles within `timeoutMs`. */
export function applyTimeout<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

export function waitMilliseconds(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** For a call whose failure has no remedy and must not affect its caller. */
export function ignoreRejection(promise: Promise<unknown>): void {
  void Promise.allSettled([promise]);
}
