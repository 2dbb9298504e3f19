export function LinkHandler() {
  return null;
}
