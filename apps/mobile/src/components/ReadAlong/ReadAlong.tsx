import type { TextBlock } from '@earmark/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { AppState, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { spokenSentenceOf } from '../../playback/timeline';
import { usePlaybackStore } from '../../stores';
import { Button } from '../Button';
import { Follower } from './follower';
import { PassageText } from './PassageText';
import { toPassages, type Passage } from './passages';
import { useStyles } from './ReadAlong.styles';

interface ReadAlongProps {
  title: string;
  language: string;
  blocks: TextBlock[];
}

export function ReadAlong({ title, language, blocks }: ReadAlongProps): ReactNode {
  const styles = useStyles();
  const list = useRef<FlashListRef<Passage>>(null);
  const reducedMotion = useReducedMotion();
  const passages = useMemo(() => toPassages(title, blocks), [title, blocks]);
  const spoken = usePlaybackStore(spokenSentenceOf);
  const [away, setAway] = useState(false);
  const [follower, setFollower] = useState<Follower>();

  useEffect(() => () => follower?.rest(), [follower]);

  useEffect(() => {
    function aim(): void {
      if (spoken && AppState.currentState !== 'background') follower?.aimAt(spoken, passages);
    }
    aim();
    const returning = AppState.addEventListener('change', aim);
    return () => returning.remove();
  }, [follower, spoken, passages]);

  const renderItem = useCallback(
    ({ item }: { item: Passage }) => <PassageText passage={item} language={language} />,
    [language],
  );

  return (
    <View style={styles.page}>
      <FlashList
        ref={list}
        testID="article-text"
        tabIndex={0}
        data={passages}
        renderItem={renderItem}
        keyExtractor={({ block, from }) => `${block}:${from}`}
        getItemType={({ source }) => source.kind}
        contentContainerStyle={styles.content}
        onLoad={() => list.current && setFollower(new Follower(list.current, setAway, !reducedMotion))}
        onScroll={() => follower?.review()}
        onScrollBeginDrag={() => follower?.setDragging(true)}
        onScrollEndDrag={() => follower?.setDragging(false)}
      />
      {away && (
        <Button size="small" label="Follow the voice" onPress={() => follower?.comeBack()} style={styles.comeBack} />
      )}
    </View>
  );
}
