/** Returns a version of `transformText` that runs once for each distinct `text`. */
export function memoizeByText(transformText: (text: string) => string): (text: string) => string {
  const cache = new Map<string, string>();
  return (text) => {
    let result = cache.get(text);
    if (result === undefined) {
      result = transformText(text);
      cache.set(text, result);
    }
    return result;
  };
}
