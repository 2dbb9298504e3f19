import { formatByteCount } from '../format/formatByteCount';
import { isDiskFullError } from '../storage/isDiskFullError';

const INVALID_BACKUP_MESSAGES = {
  empty: 'This file is empty. It may not have finished downloading.',
  truncated: 'The end of this file is missing or damaged. Download or copy it again.',
  notBackup: 'This isn’t a Benchnote backup. Look for a zip file with “Benchnote” in its name.',
  missingManifest: 'The backup’s list of contents is missing, so it can’t be checked.',
  missingEntry: 'Some of this backup’s notes or photos are missing from the file.',
  damaged: 'This file was changed or damaged after it was made. Try another copy.',
  wrongCounts: 'This backup doesn’t hold the number of items that it lists.',
  invalidRecords: 'Some entries in this backup aren’t in a form that Benchnote can read.',
  unknownFormat: 'This backup’s format isn’t one that this version of Benchnote knows. Update the app, then try again.',
  unsupportedZip: 'This zip has a password or unusual compression. Choose the file that Benchnote exported.',
  tooLarge: 'This file, or something in it, is larger than a Benchnote backup can be.',
};

export class InvalidBackupError extends Error {
  constructor(
    readonly reason: keyof typeof INVALID_BACKUP_MESSAGES,
    message: string,
  ) {
    super(message);
  }
}

export class InsufficientSpaceError extends Error {
  constructor(readonly missingByteCount: number) {
    super(`Free space is ${missingByteCount} bytes below the required amount`);
  }
}

export function assertWithinLimit(name: string, value: number, maxValue: number): void {
  if (value > maxValue) throw new InvalidBackupError('tooLarge', `${name} must be at most ${maxValue}, got ${value}`);
}

/** Returns the user-facing cause of an error thrown while exporting, checking or restoring a backup. */
export function getBackupErrorMessage(error: unknown): string {
  if (error instanceof InvalidBackupError) return INVALID_BACKUP_MESSAGES[error.reason];
  if (error instanceof InsufficientSpaceError)
    return `Your phone needs ${formatByteCount(error.missingByteCount)} more free space. Free some up, then try again.`;
  if (isDiskFullError(error)) return 'Your phone ran out of space. Free some up, then try again.';
  return 'Your phone couldn’t read or write one of the files. Please try again.';
}
