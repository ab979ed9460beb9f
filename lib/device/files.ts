import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { type FilePrintOptions, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

/** A `fileName` includes its extension and has no path separator. */
export interface FileService {
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Opens the share sheet with `text` as a UTF-8 file. */
  shareFile: (file: { fileName: string; mimeType: string; text: string }) => Promise<void>;
  /** Opens the share sheet with `html` printed on A4 pages. Its assets must be inline. */
  sharePdf: (document: { fileName: string; html: string }) => Promise<void>;
}

/** Lengths are in points. */
const A4_PRINT_OPTIONS: FilePrintOptions = {
  width: 595,
  height: 842,
  // For iOS. Android takes its margins from the document's `@page` rule.
  margins: { top: 34, bottom: 34, left: 40, right: 40 },
  // In percent. Without it, Android's WebView applies the system's font scale to the page.
  textZoom: 100,
};

export const deviceFiles: FileService = {
  pickFile: async () => {
    // Android providers disagree on the MIME types of CSV and KML, so a filter would hide files.
    const result = await getDocumentAsync({ type: '*/*' });
    if (result.canceled) return null;
    const { name, uri } = result.assets[0];
    const file = new File(uri);
    return { name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },
  shareFile: async ({ fileName, mimeType, text }) => {
    const file = new File(Paths.cache, fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  sharePdf: async ({ fileName, html }) => {
    const { uri } = await printToFileAsync({ html, ...A4_PRINT_OPTIONS });
    const file = new File(Paths.cache, fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },
};
