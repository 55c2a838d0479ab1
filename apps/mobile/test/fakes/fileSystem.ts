/** Stands in for the native half of expo-file-system, under its real JavaScript. Paths are relative to that package. */
export const disk = { files: new Map<string, string>(), folders: new Set<string>(), freeBytes: 8e9 };

let launches = 0;
let expensiveNetwork = false;
let awaitingNetwork = [];

export function changeNetwork({ expensive }) {
  expensiveNetwork = expensive;
  awaitingNetwork.splice(0).forEach((wake) => wake());
}

/** Android's tasks die with the app. Those of iOS run on, but no delegate is left to keep their files. */
export function killDownloadTasks() {
  launches += 1;
  awaitingNetwork = [];
  expensiveNetwork = false;
}

const never = () => new Promise(() => {});
const nextNetwork = (signal) =>
  new Promise((wake) => awaitingNetwork.push(wake) && signal.addEventListener('abort', wake));

class Entry {
  uri: string;

  constructor(uri) {
    this.uri = uri;
  }

  validatePath() {
    if (!this.uri.startsWith('file:///')) throw new Error('Invalid path');
  }
}

class FileSystemFile extends Entry {
  get exists() {
    return disk.files.has(this.uri);
  }

  get size() {
    return Buffer.byteLength(disk.files.get(this.uri) ?? '');
  }

  async text() {
    if (!this.exists) throw new Error('File does not exist');
    return disk.files.get(this.uri);
  }

  async write(content: string) {
    if (!disk.folders.has(this.uri.slice(0, this.uri.lastIndexOf('/')))) throw new Error('Folder does not exist');
    disk.files.set(this.uri, content);
  }

  delete() {
    if (!disk.files.delete(this.uri)) throw new Error('File does not exist');
  }
}

class FileSystemDirectory extends Entry {
  create({ idempotent = false } = {}) {
    if (disk.folders.has(this.uri) && !idempotent) throw new Error('Folder already exists');
    disk.folders.add(this.uri);
  }

  listAsRecords() {
    if (!disk.folders.has(this.uri)) throw new Error('Folder does not exist');
    return [...disk.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => ({ uri }));
  }
}

class Task {
  launch = launches;
  call = new AbortController();
  isPausing = false;
  onProgress;

  addListener(_, listener) {
    this.onProgress = listener;
    return { remove: () => (this.onProgress = undefined) };
  }

  cancel() {
    this.call.abort();
  }

  request(url, offset) {
    return fetch(url, { signal: this.call.signal, headers: offset > 0 ? { Range: `bytes=${offset}-` } : {} });
  }

  endEarly() {
    if (!this.isPausing) throw new Error('Download was cancelled');
    return null;
  }
}

/**
 * ios/FileSystemDownloadTask.swift. The file appears only once it is whole, and only a pause gives resume data.
 * A background URLSession waits out a lost or forbidden network by itself, and goes on with a Range.
 */
class IosTask extends Task {
  progress;

  start(url, to, options) {
    return this.resume(url, to, JSON.stringify({ url, options, received: '' }));
  }

  async resume(_, to, resumeData) {
    const { url, options } = (this.progress = JSON.parse(resumeData));
    const { signal } = this.call;
    while (!signal.aborted) {
      const allowed = !expensiveNetwork || options.allowsExpensiveNetworkAccess !== false;
      const status = allowed ? await this.receive(url).catch(() => undefined) : undefined;
      if (this.launch !== launches) await never();
      if (status >= 300) throw new Error(`Unable to download a file: server returned HTTP ${status}`);
      if (status) return disk.files.set(to.uri, this.progress.received) && to.uri;
      if (!signal.aborted) await nextNetwork(signal);
    }
    return this.endEarly();
  }

  async receive(url) {
    const { status, body = [] } = await this.request(url, this.progress.received.length);
    for await (const chunk of body) {
      this.progress.received += chunk;
      this.onProgress?.({ bytesWritten: this.progress.received.length });
    }
    return status;
  }

  async pause() {
    this.isPausing = true;
    this.cancel();
    return { resumeData: this.progress.received ? JSON.stringify(this.progress) : null };
  }
}

/**
 * android/src/main/java/expo/modules/filesystem/FileSystemDownloadTask.kt. It writes straight into the file, fails
 * with its connection, and takes the file's length as resume data. A cancel between two reads never settles.
 */
class AndroidTask extends Task {
  file;

  start(url, to) {
    return this.resume(url, to, '0');
  }

  async resume(url, to, resumeData) {
    this.file = to;
    try {
      const { ok, status, body } = await this.request(url, Number(resumeData));
      if (!ok) throw new Error(`Unable to download a file: HTTP ${status}`);
      let written = status === 206 ? disk.files.get(to.uri).slice(0, Number(resumeData)) : '';
      for await (const chunk of body) {
        if (this.launch !== launches) await never();
        if (this.call.signal.aborted) return this.isPausing ? null : never();
        disk.files.set(to.uri, (written += chunk));
        this.onProgress?.({ bytesWritten: written.length });
      }
      return to.uri;
    } catch (error) {
      if (this.call.signal.aborted) return this.endEarly();
      throw error;
    }
  }

  pause() {
    this.isPausing = true;
    this.cancel();
    return { resumeData: String(this.file.size) };
  }
}

export const nativeFileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  get FileSystemDownloadTask() {
    return require('react-native').Platform.OS === 'ios' ? IosTask : AndroidTask;
  },
  documentDirectory: 'file:///documents',
  get availableDiskSpace() {
    return disk.freeBytes;
  },
};
