import type { Article } from '@earmark/contract';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { pause } from '../../playback/listening';
import { usePlaybackStore } from '../../stores';
import { Icon } from '../Icon';
import { useStyles } from './ArticleRow.styles';

/** Plays or pauses the row's article without leaving the playlist. */
export function RowPlayButton({ article, onPlay }: { article: Article; onPlay: () => void }): ReactNode {
  const styles = useStyles();
  const isOpen = usePlaybackStore(({ articleId }) => articleId === article.id);
  const playing = usePlaybackStore(({ wantsSound }) => isOpen && wantsSound);
  return (
    <Pressable
      role="button"
      aria-label={`${playing ? 'Pause' : 'Play'} ${article.title}`}
      onPress={() => (playing ? pause() : onPlay())}
      style={styles.playArea}
    >
      {({ pressed }) => (
        <View style={[styles.playDisc, isOpen && styles.playDiscOpen, pressed && styles.playDiscPressed]}>
          <Icon name={playing ? 'pause' : 'play'} size={16} color={isOpen ? 'inkInverse' : 'ink'} />
        </View>
      )}
    </Pressable>
  );
}
