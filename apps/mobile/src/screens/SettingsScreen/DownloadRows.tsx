import type { ReactNode } from 'react';
import { OptionRow, RowGroup } from '../../components';
import { clearDownloads } from '../../downloads/downloads';
import { changePreferences, showToast, useDownloadsStore, usePreferencesStore } from '../../stores';
import { counted } from '../../utils/counted';
import { AskFirstRow } from './AskFirstRow';
import { formatSize } from './formatSize';

async function clear(): Promise<void> {
  await clearDownloads();
  showToast('Downloads cleared');
}

export function DownloadRows(): ReactNode {
  const automatic = usePreferencesStore((preferences) => preferences.autoDownloadWifi);
  const count = useDownloadsStore((downloads) => Object.keys(downloads).length);
  const bytes = useDownloadsStore((downloads) => Object.values(downloads).reduce((sum, one) => sum + one.bytes, 0));
  return (
    <RowGroup title="Downloads">
      <OptionRow
        icon="wifi"
        title="Auto-download"
        detail="Over Wi-Fi only"
        checked={automatic}
        onPress={() => changePreferences({ autoDownloadWifi: !automatic })}
      />
      <OptionRow
        icon="download"
        title="Storage used"
        detail={count > 0 ? counted(count, 'download') : 'No downloads'}
        value={formatSize(bytes)}
      />
      {count > 0 ? (
        <AskFirstRow
          icon="trash"
          title="Clear downloads"
          consequence="Your articles stay in the playlist, and will need a connection to play."
          action={clear}
        />
      ) : (
        <OptionRow
          icon="trash"
          title="Clear downloads"
          kind="action"
          onPress={() => showToast('There are no downloads to clear')}
        />
      )}
    </RowGroup>
  );
}
