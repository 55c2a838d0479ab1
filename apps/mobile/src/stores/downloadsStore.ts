import type { Article } from '@earmark/contract';
import { create } from 'zustand';
import { createDeviceStore } from './createDeviceStore';

/** Recorded only once the audio and the text are both whole on the device. */
export interface LocalDownload {
  audioId: string;
  voiceName?: string;
  /** Relative to the downloads folder, because iOS moves that folder with every update. */
  filePath: string;
  textCached: boolean;
  downloadedAt: string;
  bytes: number;
  /** What the playlist shows when the app starts without a connection. Its audio may be a newer voice's. */
  article: Article;
}

/** By article id. */
export const useDownloadsStore = createDeviceStore<Record<string, LocalDownload>>('downloads', {});

/** Downloads that have begun, or that the listener has requested, and that are not whole yet. By article id. */
export const useUnfinishedDownloadsStore = createDeviceStore<Record<string, { audioId: string; requested: boolean }>>(
  'unfinishedDownloads',
  {},
);

/** By article id: true where the listener removed the download, or the id of the audio whose transfer they cancelled. */
export const useDeclinedDownloadsStore = createDeviceStore<Record<string, true | string>>('declinedDownloads', {});

/** The finished share, from 0 to 1, of each download under way, by article id. */
export const useDownloadProgressStore = create<Record<string, number>>(() => ({}));

export function findDownload(articleId: string): LocalDownload | undefined {
  return useDownloadsStore.getState()[articleId];
}

export function useDownload(articleId: string): LocalDownload | undefined {
  return useDownloadsStore((downloads) => downloads[articleId]);
}

export function useDownloadProgress(articleId: string): number | undefined {
  return useDownloadProgressStore((progress) => progress[articleId]);
}
