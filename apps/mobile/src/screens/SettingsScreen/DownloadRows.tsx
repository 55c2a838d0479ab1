import type { ReactNode } from 'react';
import { OptionRow, RowGroup } from '../../components';
import { clearDownloads } from '../../services/downloads';
import { useDownloadCount, useDownloadedBytes } from '../../stores/downloadsStore';
import { changePreferences, usePreferencesStore } from '../../stores/preferencesStore';
import { showToast } from '../../stores/toasts';
import { counted } from '../../utils/counted';
import { AskFirstRow } from './AskFirstRow';
import { formatSize } from './formatSize';

async function clear(): Promise<void> {
  await clearDownloads();
  showToast('Downloads cleared');
}

export function DownloadRows(): ReactNode {
  const automatic = usePreferencesStore((preferences) => preferences.autoDownloadWifi);
  const count = useDownloadCount();
  const bytes = useDownloadedBytes();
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
