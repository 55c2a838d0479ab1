import { Directory, File, Paths } from 'expo-file-system';
import type { DownloadFolder } from '../types/downloadFolder';

function folder(): Directory {
  const downloads = new Directory(Paths.document, 'downloads');
  downloads.create({ idempotent: true });
  return downloads;
}

function existing(name: string): File | undefined {
  const file = new File(folder(), name);
  return file.exists ? file : undefined;
}

export const downloadFolder: DownloadFolder = {
  freeBytes: () => Paths.availableDiskSpace,
  list: () =>
    folder()
      .list()
      .map(({ name }) => name),
  async fetchInto(name, url, { signal, onBytes }) {
    const file = await File.downloadFileAsync(url, new File(folder(), name), {
      idempotent: true,
      signal,
      onProgress: ({ bytesWritten }) => onBytes(bytesWritten),
    });
    return file.size;
  },
  writeText: (name, text) => new File(folder(), name).write(text),
  readText: (name) => existing(name)?.text(),
  playableUri: (name) => existing(name)?.uri,
  remove: (name) => existing(name)?.delete(),
};
