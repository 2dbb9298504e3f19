import { isDiskFullError } from '../storage/isDiskFullError';

/** Returns the user-facing message for an error thrown while staging or committing a photo. */
export function getPhotoErrorMessage(error: unknown): string {
  return isDiskFullError(error)
    ? 'Your phone is out of space. Free some up, then add the photo again.'
    : 'That photo couldn’t be read. Try another one.';
}
