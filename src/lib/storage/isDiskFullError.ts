/** iOS and Android report a full disk only in the message of a generic error. */
export function isDiskFullError(error: unknown): boolean {
  return /ENOSPC|no space left|enough space|out of space|disk is full/i.test(String(error));
}
