import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Files, IncomingFile } from '@/application/ports/files';

const outbox = (): Directory => new Directory(Paths.cache, 'outbox');

function outgoingFile(name: string): File {
  outbox().create({ idempotent: true });
  return new File(outbox(), name);
}

function incomingFile(address: string, name?: string): IncomingFile {
  const file = new File(address);
  return { name: name ?? file.name, size: file.size, read: () => file.bytes() };
}

export const deviceFiles: Files = {
  async share({ name, mimeType, bytes }) {
    const file = outgoingFile(name);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

  async print({ name, html, width, height, margin }) {
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const printed = await printToFileAsync({ html, width, height, margins });
    const file = outgoingFile(name);
    await new File(printed.uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: name });
  },

  async pick() {
    // A narrower filter hides files with our own extension.
    const [asset] = (await getDocumentAsync({ type: '*/*' })).assets ?? [];
    return asset && incomingFile(asset.uri, asset.name);
  },

  open: incomingFile,

  // Not straight after sharing, because the other app may read the file later.
  clearTemporary() {
    for (const folder of [outbox(), new Directory(Paths.cache, 'DocumentPicker')]) {
      if (folder.exists) folder.delete();
    }
  },
};
