import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from '@/application/ports/files';

const DOWNLOAD_GRACE_MS = 60_000;
const PRINT_FRAME_ID = 'print-frame';

const removePrintFrame = (): void => document.getElementById(PRINT_FRAME_ID)?.remove();

async function shareText(text: string): Promise<'shared' | 'copied'> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error: DOMException) => {
    // That is how a closed share sheet is reported.
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
}

export const deviceFiles: Files = {
  ...(window.isSecureContext && { shareText }),
  clearTemporary: removePrintFrame,

  async share({ name, mimeType, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
  },

  // expo-print would print the app's own page here.
  async print({ name, html }) {
    removePrintFrame();
    const frame = Object.assign(document.createElement('iframe'), {
      id: PRINT_FRAME_ID,
      title: name,
      srcdoc: html,
    });
    frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
    await new Promise((loaded) => {
      frame.onload = loaded;
      document.body.append(frame);
    });
    // "Save as PDF" names the file after the tab.
    const { title } = document;
    document.title = frame.contentDocument?.title ?? title;
    frame.contentWindow?.print();
    document.title = title;
  },

  async pick() {
    const file = (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0]?.file;
    return (
      file && { name: file.name, size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) }
    );
  },
};
