import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { syncPlaylist } from '../../playlist/playlistSync';
import { useOffline, usePlaylistStore } from '../../stores';
import type { ListName } from '../../types/routes';
import { GenderChoice } from '../GenderChoice';
import { Notice } from '../Notice';
import { Spinner } from '../Spinner';
import { styles } from './EmptyPlaylist.styles';

// Below this, the illustration would push the voice choice under the add button.
const ILLUSTRATED_FROM_HEIGHT = 660;

const tryAgain = { label: 'Try again', onPress: () => void syncPlaylist() };

/** What a list without rows shows: that it is loading, could not load, or is empty. */
export function EmptyPlaylist({ list }: { list: ListName }): ReactNode {
  const loaded = usePlaylistStore(({ cursor }) => cursor !== undefined);
  const failure = usePlaylistStore((playlist) => playlist.failure);
  const offline = useOffline();
  const roomy = useWindowDimensions().height >= ILLUSTRATED_FROM_HEIGHT;

  if (!loaded && offline) {
    const message = 'Your playlist will be back with the connection. Download articles to hear them anywhere.';
    return <Notice icon="offline" title="No downloads here" message={message} />;
  }
  if (!loaded && failure) {
    return <Notice icon="alert" title="Couldn't load your playlist" message={failure} action={tryAgain} />;
  }
  if (!loaded) {
    return (
      <View style={styles.loading}>
        <Spinner size={28} label="Loading your playlist" />
      </View>
    );
  }
  if (list === 'favourites') {
    return <Notice icon="star" title="No favourites yet" message="Tap an article's star, or swipe it to the right." />;
  }
  return (
    <View>
      <Notice
        icon={roomy ? undefined : 'waveform'}
        title="Nothing to hear yet"
        message="Share an article from any app or tap + to add one."
      />
      <GenderChoice />
    </View>
  );
}
