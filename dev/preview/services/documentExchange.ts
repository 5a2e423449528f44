import type { DocumentExchange, PickedFile } from '@/types/services';

function downloadBlob(name: string, blob: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null);
    };
    input.click();
  });
}

/** Downloads stand in for the share sheet. A browser page cannot make a PDF, so it gets the HTML. */
export const previewDocumentExchange: DocumentExchange = {
  pickFile,
  shareText: async ({ name, mimeType, text }) => downloadBlob(name, new Blob([text], { type: mimeType })),
  shareDownload: async ({ name, url, headers }) => {
    const response = await fetch(url, { headers });
    if (!response.ok) {
      throw new Error(`Download failed: status=${response.status}`);
    }
    downloadBlob(name, await response.blob());
  },
  sharePdf: async ({ name, html }) => downloadBlob(`${name}.html`, new Blob([html], { type: 'text/html' })),
  print: async (html) => downloadBlob('print.html', new Blob([html], { type: 'text/html' })),
};
