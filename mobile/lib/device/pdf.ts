import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

export interface PdfAdapter {
  /** Turns `html` into a PDF named after `title`, and opens the share sheet. */
  share(document: { title: string; html: string }): Promise<void>;
}

// iOS ignores the CSS @page margin.
const PAGE_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

export const nativePdf: PdfAdapter = {
  async share({ title, html }) {
    const { uri } = await printToFileAsync({ html, margins: PAGE_MARGINS });
    const namedFile = new File(Paths.cache, `${title}.pdf`);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf", dialogTitle: title });
  },
};
