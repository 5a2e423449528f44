import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { DocumentExchange } from '@/types/services';

const A4_SIZE_POINTS = { width: 595, height: 842 };
/** Only iOS reads these; Android takes its margins from the document's `@page` rule. */
const REPORT_MARGINS_POINTS = { top: 45, bottom: 45, left: 51, right: 51 };

/** In the cache, because the receiving app may read the file after the share sheet has closed. */
function createSharedFile(name: string): File {
  const directory = new Directory(Paths.cache, 'shared');
  directory.create({ idempotent: true });
  return new File(directory, name.replace(/[/\\:*?"<>|%#]/g, '-'));
}

export const documentExchange: DocumentExchange = {
  async pickFile() {
    // Solver exports have no registered type, so a type filter would hide them.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets) return null;
    const file = new File(assets[0].uri);
    return { name: assets[0].name, sizeBytes: assets[0].size ?? file.size, readText: () => file.text() };
  },
  async shareText({ name, mimeType, text }) {
    const file = createSharedFile(name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  async sharePdf({ name, html }) {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS, margins: REPORT_MARGINS_POINTS });
    const file = createSharedFile(name);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  async shareDownload({ name, mimeType, url, headers }) {
    const file = await File.downloadFileAsync(url, createSharedFile(name), { headers, idempotent: true });
    await shareAsync(file.uri, { mimeType });
  },
  async print(html) {
    try {
      await printAsync({ html, ...A4_SIZE_POINTS });
    } catch (error) {
      // iOS rejects with this code when the user closes the print dialog.
      if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },
};
