/** Rejects if `promise` has not settled after `timeoutMs`. The work behind it continues. */
export function withTimeout<Value>(promise: Promise<Value>, timeoutMs: number, operationName: string): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`${operationName} did not settle within ${timeoutMs} ms`)),
      timeoutMs,
    );
    void promise.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}
