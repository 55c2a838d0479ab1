import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { syncPlaylist } from '../../playlist/playlistSync';
import { useOffline, usePlaylistStore } from '../../stores';
import type { ListView } from '../../types/listView';
import { quoted } from '../../utils/quoted';
import { GenderChoice } from '../GenderChoice';
import { Notice } from '../Notice';
import { Spinner } from '../Spinner';
import { styles } from './EmptyPlaylist.styles';

// Below this, the illustration would push the voice choice under the add button.
const ILLUSTRATED_FROM_HEIGHT = 660;

const tryAgain = { label: 'Try again', onPress: () => void syncPlaylist() };

const emptyTabs = {
  favourites: { icon: 'star', title: 'No favourites yet', message: "Tap an article's star, or swipe it to the right." },
  toHear: { icon: 'heard', title: 'Nothing left to hear', message: 'Whatever you save next will wait for you here.' },
  finished: { icon: 'heard', title: 'Nothing finished yet', message: 'Articles come here once you have heard them.' },
} as const;

/** What a list without rows shows: that it is loading, could not load, or is empty. */
export function EmptyPlaylist({ view: { tab, search } }: { view: ListView }): ReactNode {
  const loaded = usePlaylistStore(({ cursor }) => cursor !== undefined);
  const failure = usePlaylistStore((playlist) => playlist.failure);
  const holdsAny = usePlaylistStore(({ all }) => all.length > 0);
  const offline = useOffline();
  const roomy = useWindowDimensions().height >= ILLUSTRATED_FROM_HEIGHT;

  if (search) {
    const message = tab === 'all' ? "Try a word from the title, or the site's name." : 'Try the All tab.';
    return <Notice icon="search" title={`No match for ${quoted(search)}`} message={message} />;
  }
  if (tab !== 'all' && (loaded || holdsAny)) return <Notice {...emptyTabs[tab]} />;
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
  return (
    <View>
      <Notice
        icon={roomy ? undefined : 'waveform'}
        title="Nothing to hear yet"
        message="Share an article from any app or tap + to add one."
      />
      <GenderChoice centred />
    </View>
  );
}
