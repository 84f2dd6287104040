import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { createDownloadFile, downloads } from './downloads';

// In points. Only iOS reads `margins`; Android takes them from the page's CSS.
const A4_PAGE = { width: 595, height: 842, margins: { top: 36, right: 36, bottom: 36, left: 36 } };
// iOS rejects with this code when the print dialog is closed without printing.
const CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

export const printer = {
  async printHtml(html) {
    try {
      await printAsync({ html, ...A4_PAGE });
    } catch (error) {
      if (error.code !== CANCELLED_CODE) throw error;
    }
  },

  async sharePdf(html, name) {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE });
    // Among the downloads it gets its name, and is deleted at sign-out.
    const pdfFile = createDownloadFile(name);
    await new File(uri).move(pdfFile);
    await downloads.shareFile({ uri: pdfFile.uri, name, mime: 'application/pdf' });
  },
};
