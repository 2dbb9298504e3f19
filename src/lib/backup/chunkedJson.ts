import { concatBytes } from './concatBytes';
import { splitIntoChunks } from '../../domain/collections';
import { startTimeSlice } from '../tasks/timeSlice';

// `JSON.stringify` and `JSON.parse` cannot be paused, so these functions call them on a few array elements at a time.
const ENCODED_ELEMENT_COUNT = 200;
const CHUNK_BYTE_COUNT = 16 * 1024;

const [QUOTE, BACKSLASH, COMMA, OPEN_BRACKET, CLOSE_BRACKET, OPEN_BRACE, CLOSE_BRACE] = [...'"\\,[]{}'].map(
  (character) => character.charCodeAt(0),
);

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

/** Returns the offset of the quote that closes the string at `startOffset`, or the length if there is none. */
function findStringEnd(bytes: Uint8Array, startOffset: number): number {
  let offset = startOffset + 1;
  while (offset < bytes.length && bytes[offset] !== QUOTE) offset += bytes[offset] === BACKSLASH ? 2 : 1;
  return offset;
}

/** Parses the array whose opening bracket is at `startOffset`. `endOffset` is the offset of its closing bracket. */
async function parseArray(bytes: Uint8Array, startOffset: number, yieldIfExpired: () => Promise<void>) {
  const decoder = new TextDecoder();
  const elements: unknown[] = [];
  let chunkOffset = startOffset + 1;
  let depth = 0;

  for (let offset = startOffset; offset < bytes.length; offset++) {
    const byte = bytes[offset];
    if (byte === QUOTE) offset = findStringEnd(bytes, offset);
    else if (byte === OPEN_BRACKET || byte === OPEN_BRACE) depth++;
    else if (byte === CLOSE_BRACKET || byte === CLOSE_BRACE) depth--;

    const isArrayEnd = depth === 0;
    if (isArrayEnd || (depth === 1 && byte === COMMA && offset - chunkOffset >= CHUNK_BYTE_COUNT)) {
      const chunk: unknown[] = JSON.parse(`[${decoder.decode(bytes.subarray(chunkOffset, offset))}]`);
      elements.push(...chunk);
      if (isArrayEnd) return { elements, endOffset: offset };
      chunkOffset = offset + 1;
      await yieldIfExpired();
    }
  }
  throw new SyntaxError(`The array at offset ${startOffset} is not closed`);
}

/** Parses UTF-8 JSON, yielding to the event loop within its outermost arrays. */
export async function parseJsonInChunks(bytes: Uint8Array): Promise<unknown> {
  const { yieldIfExpired } = startTimeSlice();
  const decoder = new TextDecoder();
  const arrays: unknown[][] = [];
  /** The text outside those arrays, with `[index]` in place of each. */
  let outerText = '';
  let copiedOffset = 0;

  for (let offset = 0; offset < bytes.length; offset++) {
    if (bytes[offset] === QUOTE) {
      offset = findStringEnd(bytes, offset);
    } else if (bytes[offset] === OPEN_BRACKET) {
      const { elements, endOffset } = await parseArray(bytes, offset, yieldIfExpired);
      outerText += decoder.decode(bytes.subarray(copiedOffset, offset + 1)) + arrays.length;
      arrays.push(elements);
      offset = copiedOffset = endOffset;
    }
  }
  outerText += decoder.decode(bytes.subarray(copiedOffset));
  return JSON.parse(outerText, (_key, value: unknown) => (Array.isArray(value) ? arrays[value[0]] : value));
}
