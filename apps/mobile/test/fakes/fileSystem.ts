/** Stands in for expo-file-system. Like Android's, a download writes straight into its file and may leave half of it. */
export const disk = { files: new Map<string, string>(), folders: new Set<string>(), freeBytes: 8e9 };

class Entry {
  readonly uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }
}

export class File extends Entry {
  static async downloadFileAsync(url: string, file: File, { idempotent, signal, onProgress }) {
    const response = await fetch(url, { signal });
    if (!response.ok) throw new Error(`Unable to download a file: response has status ${response.status}`);
    if (file.exists && !idempotent) throw new Error('Destination already exists');
    await file.write('');
    for await (const chunk of response.body) {
      signal?.throwIfAborted();
      await file.write(disk.files.get(file.uri) + Buffer.from(chunk).toString());
      onProgress?.({ bytesWritten: file.size, totalBytes: -1 });
    }
    return file;
  }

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

export class Directory extends Entry {
  create({ idempotent = false } = {}) {
    if (disk.folders.has(this.uri) && !idempotent) throw new Error('Folder already exists');
    disk.folders.add(this.uri);
  }

  list() {
    if (!disk.folders.has(this.uri)) throw new Error('Folder does not exist');
    return [...disk.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  }
}

export const Paths = {
  document: new Directory('file:///documents'),
  get availableDiskSpace() {
    return disk.freeBytes;
  },
};
