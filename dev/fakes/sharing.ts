import type { ClipboardService } from '@/lib/device/clipboard';
import type { FileService, PickedFile } from '@/lib/device/files';
import type { ShareService } from '@/lib/device/share';

function downloadFile(fileName: string, mimeType: string, text: string): void {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  anchor.download = fileName;
  anchor.click();
  URL.revokeObjectURL(anchor.href);
}

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

export const browserShare: ShareService = {
  shareText: async (text) => window.alert(text),
};

export const browserClipboard: ClipboardService = {
  readText: () => navigator.clipboard.readText(),
};

export const browserFiles: FileService = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = () => resolve(input.files?.length ? toPickedFile(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),
  shareFile: async ({ fileName, mimeType, text }) => downloadFile(fileName, mimeType, text),
  // A page cannot write a PDF, so this downloads the HTML for the browser to print.
  sharePdf: async ({ fileName, html }) => downloadFile(`${fileName}.html`, 'text/html', html),
};
