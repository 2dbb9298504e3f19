import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { getFontUris } from './getFontUris';
import type { ReportServices } from '../../services/ReportServices';

export function createPhoneReportServices(): ReportServices {
  return {
    pdfPrinter: {
      getFontUris,
      readBase64: (uri) => new File(uri).base64(),
      async printHtml(html, { widthPt, heightPt }) {
        // Without textZoom, Android's WebView applies the system font scale and the text overflows its page.
        const { uri } = await printToFileAsync({ html, width: widthPt, height: heightPt, textZoom: 100 });
        return uri;
      },
    },
  };
}
