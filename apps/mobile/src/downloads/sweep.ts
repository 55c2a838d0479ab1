import { reportError } from '../services/crashReports';
import { downloadFolder } from '../services/downloadFolder';
import { findDownload, useDownloadsStore, useUnfinishedDownloadsStore } from '../stores';
import { oneAtATime } from '../utils/oneAtATime';
import { without } from '../utils/without';
import { filesOf } from './downloadFiles';

function hasOwner(fileName: string): boolean {
  const owners = [useDownloadsStore.getState(), useUnfinishedDownloadsStore.getState()];
  return owners.flatMap(Object.values<{ audioId: string }>).some(({ audioId }) => filesOf(audioId).includes(fileName));
}

/** Deletes the files that belong to no download, and forgets downloads whose files a restored phone lacks. */
export const sweepDownloads = oneAtATime(async () => {
  try {
    const recorded = Object.values(useDownloadsStore.getState());
    const names = await downloadFolder.list();
    const lost = recorded.filter((one) => !names.includes(one.filePath) && findDownload(one.article.id) === one);
    for (const { article } of lost) useDownloadsStore.setState((downloads) => without(downloads, article.id), true);
    for (const name of names) if (!hasOwner(name)) await downloadFolder.remove(name);
  } catch (error) {
    reportError(error);
  }
});
