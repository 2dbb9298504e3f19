import { getRandomValues } from 'expo-crypto';
import uuid from 'react-native-uuid';

/** Supplies the random bytes, because the library's default source is `Math.random`. */
export function createId(): string {
  return uuid.v4({ random: [...getRandomValues(new Uint8Array(16))] });
}
