import { Directory, File, Paths } from 'expo-file-system';
import { Share } from 'react-native';
import { deviceFiles } from '@/infrastructure/device-files';
import { pickerModule, printModule, sharingModule } from './native-modules';

const CSV_FILE = { name: 'Zoë May.csv', mimeType: 'text/csv', bytes: Uint8Array.of(97, 98) };
const PRINT_JOB = { name: 'Roster.pdf', html: '<p>Roster</p>', width: 842, height: 595, margin: 20 };

function createFile(text, ...pathSegments) {
  const file = new File(...pathSegments);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

function printPdf(content) {
  const { uri } = createFile(content, Paths.cache, 'Print', 'random.pdf');
  printModule.printToFileAsync.mockResolvedValue({ uri });
  return deviceFiles.print(PRINT_JOB);
}

const getSharedFile = () => new File(sharingModule.shareAsync.mock.lastCall[0]);
const readText = async (incomingFile) => new TextDecoder().decode(await incomingFile.read());

describe('sharing', () => {
  test('the shared file has the given name and bytes', async () => {
    await deviceFiles.share(CSV_FILE);
    expect(getSharedFile().name).toBe('Zoë May.csv');
    expect(await getSharedFile().text()).toBe('ab');
  });

  test('the share sheet receives a file: URI and the MIME type', async () => {
    await deviceFiles.share(CSV_FILE);
    expect(sharingModule.shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/^file:/),
      expect.objectContaining({ mimeType: 'text/csv' }),
    );
  });

  test('text is shared as a message', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await deviceFiles.shareText('Mon 06:00');
    expect(shareSpy).toHaveBeenCalledWith({ message: 'Mon 06:00' });
  });

  test('clearTemporary deletes shared files', async () => {
    await deviceFiles.share(CSV_FILE);
    deviceFiles.clearTemporary();
    expect(getSharedFile().exists).toBe(false);
  });

  test('clearTemporary keeps the last good copy', () => {
    const lastGoodCopy = createFile('data', Paths.cache, 'rotalark-last-good', 'data.root');
    deviceFiles.clearTemporary();
    expect(lastGoodCopy.exists).toBe(true);
  });
});

describe('printing', () => {
  test('the page size and margins are passed to expo-print', async () => {
    await printPdf('content');
    expect(printModule.printToFileAsync.mock.lastCall).toMatchObject([
      { width: 842, height: 595, margins: { top: 20, right: 20, bottom: 20, left: 20 } },
    ]);
  });

  test('the PDF is shared under the name of the job', async () => {
    await printPdf('content');
    expect(getSharedFile().name).toBe('Roster.pdf');
  });

  test('a second PDF with the same name replaces the first', async () => {
    await printPdf('first');
    await printPdf('second');
    expect(await getSharedFile().text()).toBe('second');
  });
});

describe('the document picker', () => {
  beforeEach(() => pickerModule.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null }));

  test('it accepts every file type', async () => {
    await deviceFiles.pick();
    expect(pickerModule.getDocumentAsync.mock.lastCall).toMatchObject([{ type: ['*/*'] }]);
  });

  test('cancelling resolves with undefined', async () => {
    expect(await deviceFiles.pick()).toBeUndefined();
  });

  test('the picked file has its original name, size and content', async () => {
    const { uri } = createFile('{}', Paths.cache, 'DocumentPicker', 'random');
    const assets = [{ uri, name: 'Dana.shiftfile' }];
    pickerModule.getDocumentAsync.mockResolvedValue({ canceled: false, assets });
    const pickedFile = await deviceFiles.pick();
    expect(pickedFile).toMatchObject({ name: 'Dana.shiftfile', size: 2 });
    expect(await readText(pickedFile)).toBe('{}');
  });
});

describe('a file opened from another app', () => {
  test('the original is kept after reading', async () => {
    const original = createFile('original', Paths.document, 'Dana.shiftfile');
    expect(await readText(deviceFiles.open(original.uri))).toBe('original');
    expect(original.exists).toBe(true);
  });

  test.each([
    ['content://mail.provider/attachments/202609', ''],
    ['content://files.provider/Download/Dana%20May.shiftfile', 'Dana May.shiftfile'],
  ])('%s has the name "%s"', (uri, expected) => {
    expect(deviceFiles.open(uri).name).toBe(expected);
  });

  test('the copy that iOS puts in Documents/Inbox is deleted after reading', async () => {
    const documentDirectory = new Directory(Paths.document, 'Documents');
    const inboxCopy = createFile('copy', documentDirectory, 'Inbox', 'Dana.shiftfile');
    const pathSpy = jest.spyOn(Paths, 'document', 'get').mockReturnValue(documentDirectory);
    const text = await readText(deviceFiles.open(inboxCopy.uri));
    pathSpy.mockRestore();
    expect(text).toBe('copy');
    expect(inboxCopy.exists).toBe(false);
  });
});
