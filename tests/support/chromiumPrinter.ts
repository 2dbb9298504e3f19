import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { createMemoryFileStore } from '../../dev/fakes/memoryFileStore';

const FONT_PATHS = {
  DMSans_600SemiBold: require.resolve('@expo-google-fonts/dm-sans/600SemiBold/DMSans_600SemiBold.ttf'),
  DMSans_700Bold: require.resolve('@expo-google-fonts/dm-sans/700Bold/DMSans_700Bold.ttf'),
  Poppins_400Regular: require.resolve('@expo-google-fonts/poppins/400Regular/Poppins_400Regular.ttf'),
  Poppins_500Medium: require.resolve('@expo-google-fonts/poppins/500Medium/Poppins_500Medium.ttf'),
};

/**
 * Returns the services of a report job that prints with the Playwright `page`, whose engine is that of Android's
 * WebView. A photo's URI is a file path, and the photo is embedded without resizing.
 */
export function createChromiumServices(page, onDocumentLoad = async () => undefined) {
  const files = new Map(Object.values(FONT_PATHS).map((fontPath) => [fontPath, readFileSync(fontPath)]));

  function writeTemporaryFile(bytes) {
    const uri = `file:///cache/${randomUUID()}`;
    files.set(uri, bytes);
    return uri;
  }

  return {
    files,
    cacheFiles: createMemoryFileStore(files, 'file:///cache'),
    imageEncoder: { encodeJpeg: async (sourcePath) => ({ uri: writeTemporaryFile(readFileSync(sourcePath)) }) },
    pdfPrinter: {
      getFontUris: async () => FONT_PATHS,
      readBase64: async (uri) => files.get(uri).toString('base64'),
      async printHtml(html) {
        await page.setContent(html);
        await onDocumentLoad();
        return writeTemporaryFile(await page.pdf({ preferCSSPageSize: true }));
      },
    },
  };
}
