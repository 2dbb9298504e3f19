/** Returns a version of `computeResult` that runs once for each distinct `text`. */
export function memoizeByText<Result>(computeResult: (text: string) => Result): (text: string) => Result {
  const cache = new Map<string, Result>();
  return (text) => {
    let result = cache.get(text);
    if (result === undefined) {
      result = computeResult(text);
      cache.set(text, result);
    }
    return result;
  };
}
