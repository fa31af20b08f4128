import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Linking } from 'react-native';

import { createEmitter } from '../../dev/createEmitter';
import { createDocumentsService } from './documents';

// expo-file-system runs on its own in-memory native module, whose app container is file:///mock/.
jest.mock('expo-document-picker');
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

const PDF_TEXT = '%PDF-1.7';
const PICKED_URI = 'file:///mock/cache/DocumentPicker/8f2c.pdf';
const INBOX_URL = 'file:///mock/document/Inbox/Day%203%20Pink.pdf';
const CONTENT_URL = 'content://mail/attachments/Blue.pdf';

let documents;

function createFile(uri) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.writeSync(PDF_TEXT);
  return file;
}

function pickFile() {
  createFile(PICKED_URI);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: PICKED_URI, name: 'Blue.pdf', size: null }] });
  return documents.pickPdf();
}

const readText = async (file) => String.fromCharCode(...(await documents.readBytes(file)));

beforeEach(() => {
  documents = createDocumentsService();
});

afterEach(() => jest.restoreAllMocks());

describe('the picker', () => {
  test('returns the cached copy with its original name and measured size', async () => {
    expect(await pickFile()).toEqual({ uri: PICKED_URI, name: 'Blue.pdf', size: 8 });
  });

  test('asks for a cached copy of a PDF', async () => {
    await pickFile();

    expect(getDocumentAsync).toHaveBeenCalledWith({ type: 'application/pdf', copyToCacheDirectory: true });
  });

  test('returns null when it is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await documents.pickPdf()).toBeNull();
  });

  test('reports a file that cannot be downloaded', async () => {
    getDocumentAsync.mockRejectedValue(new Error('Failed to read the selected document'));

    await expect(documents.pickPdf()).rejects.toMatchObject({ code: 'file_unreadable' });
  });
});

describe('a PDF from another app', () => {
  test.each([
    [INBOX_URL, 'Day 3 Pink.pdf'],
    [CONTENT_URL, 'Blue.pdf'],
  ])('is copied from %s with its name', async (url, expectedName) => {
    createFile(url);

    const file = await documents.copyIncomingPdf(url);

    expect(file).toEqual({ uri: expect.stringContaining('file:///mock/cache/'), name: expectedName, size: 8 });
    expect(await readText(file)).toBe(PDF_TEXT);
  });

  test('is copied under a generic name when its own is not a valid file name', async () => {
    createFile(CONTENT_URL);
    jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(new Error('Not a single path segment'));

    expect(await documents.copyIncomingPdf(CONTENT_URL)).toMatchObject({ name: 'schedule.pdf', size: 8 });
  });

  test('does not share a copy with an earlier PDF of the same name', async () => {
    createFile(CONTENT_URL);
    const earlierFile = await documents.copyIncomingPdf(CONTENT_URL);
    const file = await documents.copyIncomingPdf(CONTENT_URL);

    await documents.removeCopy(earlierFile);

    expect(await readText(file)).toBe(PDF_TEXT);
  });

  test.each([INBOX_URL, 'file:///private/mock/tmp/com.callslate.app-Inbox/Blue.pdf'])(
    'is removed from the app’s own Inbox at %s',
    async (url) => {
      const inboxFile = createFile(url);

      await documents.copyIncomingPdf(url);

      expect(inboxFile.exists).toBe(false);
    },
  );

  test.each([CONTENT_URL, 'file:///icloud/Inbox/Blue.pdf'])('keeps the user’s original at %s', async (url) => {
    const originalFile = createFile(url);

    await documents.copyIncomingPdf(url);
    await documents.removeCopy({ uri: url });

    expect(originalFile.exists).toBe(true);
  });

  test('is reported when it cannot be read', async () => {
    await expect(documents.copyIncomingPdf('content://mail/expired')).rejects.toMatchObject({
      code: 'file_unreadable',
    });
  });
});

describe('a cached copy', () => {
  test('is uploaded without its name', async () => {
    const uploadPart = documents.getUploadPart(await pickFile());

    expect(uploadPart).toEqual({ uri: PICKED_URI, name: 'schedule.pdf', type: 'application/pdf' });
  });

  test('can be removed twice, and is then unreadable', async () => {
    const file = await pickFile();

    await documents.removeCopy(file);
    await documents.removeCopy(file);

    await expect(documents.readBytes(file)).rejects.toMatchObject({ code: 'file_unreadable' });
  });

  test('is removed at launch, unlike the PDF that launched the app', async () => {
    createFile(CONTENT_URL);
    const files = [await pickFile(), await documents.copyIncomingPdf(CONTENT_URL), createFile(INBOX_URL)];

    await documents.removeAllCopies();

    expect(files.map(({ uri }) => new File(uri).exists)).toEqual([false, false, true]);
  });
});

describe('incoming URLs', () => {
  let urlEmitter;
  let urls;

  const subscribe = () => documents.subscribeToIncomingPdfs((url) => urls.push(url));
  const waitForLaunchUrl = () => Linking.getInitialURL();

  beforeEach(() => {
    urlEmitter = createEmitter();
    urls = [];
    Linking.getInitialURL.mockResolvedValue(null);
    Linking.addEventListener.mockImplementation((type, listener) => ({ remove: urlEmitter.subscribe(listener) }));
  });

  test('are delivered only when they name a file', () => {
    subscribe();

    [INBOX_URL, 'callslate://expo-development-client/', CONTENT_URL].forEach((url) => urlEmitter.emit({ url }));

    expect(urls).toEqual([INBOX_URL, CONTENT_URL]);
  });

  test('include the launch URL once', async () => {
    Linking.getInitialURL.mockResolvedValue(CONTENT_URL);

    subscribe();
    subscribe();
    await waitForLaunchUrl();

    expect(urls).toEqual([CONTENT_URL]);
  });

  test('keep the launch URL for the next subscriber when the first leaves at once', async () => {
    Linking.getInitialURL.mockResolvedValue(CONTENT_URL);
    documents.subscribeToIncomingPdfs(jest.fn())();

    subscribe();
    await waitForLaunchUrl();

    expect(urls).toEqual([CONTENT_URL]);
  });

  test('stop after unsubscribing', () => {
    const unsubscribe = subscribe();

    unsubscribe();
    urlEmitter.emit({ url: CONTENT_URL });

    expect(urls).toEqual([]);
  });
});
