/** Returns "12 KB", "84 MB" or "1.8 GB", in the decimal units that phones use for storage. */
export function formatByteCount(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1e3);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  const megabytes = Math.round(byteCount / 1e6);
  // Rounds gigabytes up, so that a size just above a limit does not read as equal to it.
  return megabytes < 1000 ? `${megabytes} MB` : `${Math.ceil(byteCount / 1e8) / 10} GB`;
}
