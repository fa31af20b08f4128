import { AppError } from '../src/domain/AppError';
import { createLaunchEmitter } from './createEmitter';

/**
 * Returns an in-memory documents service. A source file is `{ name, bytes, size? }`; null `bytes` are unreadable.
 * `chooseFile` stands for the system picker while no file is queued, and resolves to null when it is cancelled.
 */
export function createFakeDocuments({ chooseFile = async () => null } = {}) {
  const queuedFiles = [];
  const incomingFilesByUrl = new Map();
  const copiesByUri = new Map();
  const urlEmitter = createLaunchEmitter();
  let copyCount = 0;

  function createCopy({ name, bytes, size = bytes?.length ?? 0 }) {
    copyCount += 1;
    const file = { uri: `file:///cache/${copyCount}.pdf`, name, size };
    copiesByUri.set(file.uri, { file, bytes });
    return file;
  }

  function getBytes({ uri }) {
    const bytes = copiesByUri.get(uri)?.bytes;
    if (!bytes) throw new AppError('file_unreadable', `uri=${uri} cannot be read`);
    return new Uint8Array(bytes);
  }

  return {
    async pickPdf() {
      const sourceFile = queuedFiles.shift() ?? (await chooseFile());
      return sourceFile && createCopy(sourceFile);
    },
    async copyIncomingPdf(url) {
      const sourceFile = incomingFilesByUrl.get(url);
      if (!sourceFile?.bytes) throw new AppError('file_unreadable', `url=${url} cannot be read`);
      return createCopy(sourceFile);
    },
    readBytes: async (file) => getBytes(file),
    async removeCopy({ uri }) {
      copiesByUri.delete(uri);
    },
    removeAllCopies: async () => copiesByUri.clear(),
    getUploadPart: (file) => new File([getBytes(file)], 'schedule.pdf', { type: 'application/pdf' }),
    subscribeToIncomingPdfs: urlEmitter.subscribe,

    queueFile(sourceFile) {
      queuedFiles.push(sourceFile);
    },
    /** Opens `sourceFile` from another app and returns its URL. Before the app subscribes, this launches it. */
    sendIncomingPdf(sourceFile) {
      const url = `content://mail/attachments/${incomingFilesByUrl.size + 1}`;
      incomingFilesByUrl.set(url, sourceFile);
      urlEmitter.emit(url);
      return url;
    },
    getCopies: () => [...copiesByUri.values()].map(({ file }) => file),
  };
}
