import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Files, IncomingFile } from '@/application/ports/files';

const OUTBOX = 'outbox';

// The other two are where expo-document-picker and expo-print write.
const TEMPORARY_FOLDERS = [OUTBOX, 'DocumentPicker', 'Print'];

function outgoingFile(name: string): File {
  const outbox = new Directory(Paths.cache, OUTBOX);
  outbox.create({ idempotent: true });
  return new File(outbox, name);
}

function discard(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete();
  } catch {
    // A leftover must not fail the launch or an import. The next clearing tries again.
  }
}

const incomingFile = (file: File, name: string): IncomingFile => ({
  name,
  size: file.size,
  read: () => file.bytes(),
});

/** iOS hands over a copy in Documents/Inbox, where it would stay for good and go into iCloud backups. */
function inboxCopy(name: string): IncomingFile {
  const inbox = new Directory(Paths.document, 'Inbox');
  const copy = new File(inbox, name);
  // Copies that were never read, because they were too large or the app was closed first.
  for (const entry of inbox.list()) if (entry.name.normalize() !== name.normalize()) discard(entry);
  return { name, size: copy.size, read: () => copy.bytes().finally(() => discard(copy)) };
}

export const deviceFiles: Files = {
  async share({ name, mimeType, bytes }) {
    const file = outgoingFile(name);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

  async shareText(message) {
    await Share.share({ message });
    return 'shared';
  },

  async print({ name, html, width, height, margin }) {
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    // Without textZoom, Android's web view follows the system's text size and the rows outgrow the page.
    const printed = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
    const file = outgoingFile(name);
    await new File(printed.uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', dialogTitle: name });
  },

  async pick() {
    // A narrower filter hides files with our own extension.
    const [asset] = (await getDocumentAsync({ type: '*/*' })).assets ?? [];
    return asset && incomingFile(new File(asset.uri), asset.name);
  },

  open(uri) {
    const file = new File(uri);
    if (/^file:.*\/Documents\/Inbox\/[^/]+$/.test(uri)) return inboxCopy(file.name);
    // `file.name` is the URI's last segment. In most content: URIs that is a row id and not the file's name.
    return incomingFile(file, file.extension ? file.name : '');
  },

  // Not straight after sharing, because the other app may read the file later.
  clearTemporary() {
    for (const folder of TEMPORARY_FOLDERS) discard(new Directory(Paths.cache, folder));
  },
};
