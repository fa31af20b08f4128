import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';

import { AppError } from '../domain/AppError';

const PDF_MIME_TYPE = 'application/pdf';
const GENERIC_FILE_NAME = 'schedule.pdf';
const FILE_URL_PATTERN = /^(file|content):\/\//; // content://mail/attachments/1

/** expo-document-picker writes its copies here. Incoming PDFs join them, so that one directory holds every copy. */
const getCopyDirectory = () => new Directory(Paths.cache, 'DocumentPicker');

function wrapFileErrors(operation) {
  return (...args) =>
    operation(...args).catch((error) => {
      throw new AppError('file_unreadable', `${operation.name} failed: ${error.message}`);
    });
}

function deleteIfPossible(fileOrDirectory) {
  try {
    if (fileOrDirectory.exists) fileOrDirectory.delete();
  } catch {
    // A leftover must not fail an import. The next launch removes it.
  }
}

async function pickPdf() {
  const { canceled, assets } = await getDocumentAsync({ type: PDF_MIME_TYPE, copyToCacheDirectory: true });
  if (canceled) return null;
  const [{ uri, name }] = assets;
  // The asset's own size can be null on Android.
  return { uri, name, size: new File(uri).size };
}

/** iOS copies a PDF from another app into an Inbox directory of this app. Any other file is the user's original. */
function isInboxCopy(file) {
  const appContainerPath = Paths.document.parentDirectory.uri.replace('file://', '');
  return file.uri.includes(appContainerPath) && file.parentDirectory.name.endsWith('Inbox');
}

async function copyIncomingPdf(url) {
  const sourceFile = new File(url);
  const directory = new Directory(getCopyDirectory(), randomUUID());
  directory.create({ intermediates: true });
  try {
    // Only a copy into a directory receives the display name of a content:// file, which may state the revision
    // colour. That copy rejects when the name contains a slash.
    await sourceFile.copy(directory).catch(() => sourceFile.copy(new File(directory, GENERIC_FILE_NAME)));
  } finally {
    if (isInboxCopy(sourceFile)) deleteIfPossible(sourceFile);
  }
  const [{ uri, name, size }] = directory.list();
  return { uri, name, size };
}

async function readBytes({ uri }) {
  return new File(uri).bytes();
}

async function removeCopy({ uri }) {
  if (uri.startsWith(getCopyDirectory().uri)) deleteIfPossible(new File(uri));
}

export function createDocumentsService() {
  let hasDeliveredLaunchUrl = false;

  function subscribeToIncomingPdfs(listener) {
    let isSubscribed = true;

    function handleUrl({ url }) {
      if (FILE_URL_PATTERN.test(url)) listener(url);
    }

    Linking.getInitialURL().then((url) => {
      if (!url || !isSubscribed || hasDeliveredLaunchUrl) return;
      hasDeliveredLaunchUrl = true;
      handleUrl({ url });
    });
    const subscription = Linking.addEventListener('url', handleUrl);
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  }

  return {
    pickPdf: wrapFileErrors(pickPdf),
    copyIncomingPdf: wrapFileErrors(copyIncomingPdf),
    readBytes: wrapFileErrors(readBytes),
    removeCopy,
    removeAllCopies: async () => deleteIfPossible(getCopyDirectory()),
    // The real file name can identify a production, so it is not uploaded.
    getUploadPart: ({ uri }) => ({ uri, name: GENERIC_FILE_NAME, type: PDF_MIME_TYPE }),
    subscribeToIncomingPdfs,
  };
}
