import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { cancelDownload, downloadArticle, removeDownloads } from '../../downloads/downloads';
import { useArticle, useDownload, useDownloadProgress } from '../../stores';
import { Dialog } from '../Dialog';
import { IconButton } from '../IconButton';
import { ProgressCircle } from '../ProgressCircle';

export function DownloadButton({ articleId }: { articleId: string }): ReactNode {
  const article = useArticle(articleId);
  const download = useDownload(articleId);
  const progress = useDownloadProgress(articleId);
  const [askingToRemove, setAskingToRemove] = useState(false);
  if (!article || (article.state === 'failed' && !download)) return null;
  const { audio } = article;

  function remove(): void {
    setAskingToRemove(false);
    void removeDownloads(articleId);
  }

  // After a change of voice, the new one is offered in place of the download.
  const upToDate = download && (download.audioId === audio?.id || !audio?.complete);

  return (
    <View>
      {progress !== undefined && <ProgressCircle label="Download" value={progress} />}
      {progress !== undefined ? (
        <IconButton
          icon="stop"
          iconSize={14}
          color="accent"
          label="Cancel download"
          onPress={() => void cancelDownload(articleId)}
        />
      ) : upToDate ? (
        <IconButton
          icon="downloaded"
          color="positive"
          label="Remove download"
          onPress={() => setAskingToRemove(true)}
        />
      ) : (
        <IconButton icon="download" label="Download" onPress={() => void downloadArticle(articleId)} />
      )}
      <Dialog
        visible={askingToRemove}
        onClose={() => setAskingToRemove(false)}
        title="Remove this download?"
        message="The article stays in your playlist, and will need a connection to play."
        actions={[
          { label: 'Remove', variant: 'danger', onPress: remove },
          { label: 'Keep', variant: 'plain', onPress: () => setAskingToRemove(false) },
        ]}
      />
    </View>
  );
}
