import { concatBytes } from './concatBytes';
import { splitIntoChunks } from '../../domain/collections';
import { startTimeSlice } from '../tasks/timeSlice';

const ENCODED_ELEMENT_COUNT = 200;

/** Returns the UTF-8 encoding of `JSON.stringify(arrays)`, yielding to the event loop. */
export async function encodeArrays(arrays: Record<string, readonly object[]>): Promise<Uint8Array> {
  const { yieldIfExpired } = startTimeSlice();
  const encoder = new TextEncoder();
  const parts: Uint8Array[] = [];
  const appendText = (text: string) => parts.push(encoder.encode(text));

  appendText('{');
  for (const [keyIndex, [key, elements]] of Object.entries(arrays).entries()) {
    if (keyIndex > 0) appendText(',');
    appendText(`${JSON.stringify(key)}:[`);
    for (const [chunkIndex, chunk] of splitIntoChunks(elements, ENCODED_ELEMENT_COUNT).entries()) {
      if (chunkIndex > 0) appendText(',');
      appendText(JSON.stringify(chunk).slice(1, -1));
      await yieldIfExpired();
    }
    appendText(']');
  }
  appendText('}');
  return concatBytes(parts);
}
