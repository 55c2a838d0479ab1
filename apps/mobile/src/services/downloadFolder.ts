import { Directory, DownloadTask, File, Paths, type DownloadTaskOptions } from 'expo-file-system';
import { Platform } from 'react-native';
import type { DownloadFolder, Transfer } from '../types/downloadFolder';

// The system never purges documents. plugins/withUnbackedDownloads.ts keeps this folder out of iCloud.
function folder(): Directory {
  const downloads = new Directory(Paths.document, 'downloads');
  downloads.create({ idempotent: true });
  return downloads;
}

function existing(name: string): File | undefined {
  const file = new File(folder(), name);
  return file.exists ? file : undefined;
}

/** What each paused task needs to go on, by its file. On iOS it holds the request, with its rule about Wi-Fi. */
const pauses = new Map<string, { resumeData?: string; wifiOnly: boolean }>();

function takeResumeData(file: File, wifiOnly: boolean): string | undefined {
  const pause = pauses.get(file.name);
  pauses.delete(file.name);
  // Android writes straight into the file and goes on from its length, even after a failure or a kill.
  if (Platform.OS === 'android') return file.size > 0 ? String(file.size) : undefined;
  return pause?.wifiOnly === wifiOnly ? pause.resumeData : undefined;
}

async function fetchInto(name: string, url: string, transfer: Transfer): Promise<number> {
  const { bytes, wifiOnly, signal, onProgress } = transfer;
  if (signal.aborted) throw new Error('The download was stopped');
  const file = new File(folder(), name);
  if (file.size >= bytes) return file.size;

  const options: DownloadTaskOptions = {
    sessionType: 'background',
    allowsExpensiveNetworkAccess: !wifiOnly,
    onProgress: ({ bytesWritten }) => onProgress(bytesWritten / bytes),
  };
  const resumeData = takeResumeData(file, wifiOnly);
  const task = resumeData
    ? DownloadTask.fromSavable({ url, fileUri: file.uri, isDirectory: false, resumeData }, options)
    : new DownloadTask(url, file, options);
  // Cancelling would lose what iOS has fetched, and on Android can leave the task's promise unsettled.
  signal.addEventListener('abort', () => task.state === 'active' && task.pause());

  if (await (resumeData ? task.resumeAsync() : task.downloadAsync())) return file.size;
  pauses.set(name, { resumeData: task.savable().resumeData, wifiOnly });
  throw new Error('The download was paused');
}

export const downloadFolder: DownloadFolder = {
  freeBytes: () => Paths.availableDiskSpace,
  list: () =>
    folder()
      .list()
      .map(({ name }) => name),
  fetchInto,
  writeText: (name, text) => new File(folder(), name).write(text),
  readText: (name) => existing(name)?.text(),
  playableUri: (name) => existing(name)?.uri,
  remove: (name) => existing(name)?.delete(),
};
