import type { ArticleWithText, TextPlace } from '@earmark/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { AppState, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { playArticle } from '../../playback/listening';
import { raiseTapShield, useDisplayStore, usePlaybackStore } from '../../stores';
import { Button } from '../Button';
import { Follower } from './follower';
import { PassageText } from './PassageText';
import { sentencesIn, spokenIn, toPassages, type Passage } from './passages';
import { useStyles } from './ReadAlong.styles';
import { TextTools } from './TextTools';

interface ReadAlongProps {
  text: ArticleWithText;
  /** For an article that has no audio. */
  silent?: boolean;
}

const keyOf = ({ block, from }: Passage): string => `${block}:${from}`;
const kindOf = ({ source }: Passage): string => source.kind;

export function ReadAlong({ text, silent }: ReadAlongProps): ReactNode {
  const styles = useStyles();
  const list = useRef<FlashListRef<Passage>>(null);
  const reducedMotion = useReducedMotion();
  const passages = useMemo(() => toPassages(text.title, text.blocks), [text]);
  const headings = useMemo(
    () => passages.filter(({ source, from }) => source.kind === 'heading' && from === 0),
    [passages],
  );
  const spoken = usePlaybackStore((playback) => spokenIn(text, playback));
  const [away, setAway] = useState(false);
  const [follower, setFollower] = useState<Follower>();

  useEffect(() => () => follower?.rest(), [follower]);
  useEffect(() => useDisplayStore.subscribe(() => follower?.holdOn()), [follower]);

  useEffect(() => {
    function aim(): void {
      if (spoken && AppState.currentState !== 'background') follower?.aimAt(spoken);
    }
    aim();
    const returning = AppState.addEventListener('change', aim);
    return () => returning.remove();
  }, [follower, spoken]);

  const playFrom = useCallback(
    (sentence: TextPlace) => {
      playArticle(text.id, { sentence: text.sentences.indexOf(sentence) });
      follower?.comeBack(sentence);
    },
    [text, follower],
  );

  // The voice comes along only if it is speaking, so that someone who reads in silence starts no sound.
  function jumpTo(heading: Passage): void {
    const [sentence] = sentencesIn(heading, text.sentences);
    if (sentence && spoken && usePlaybackStore.getState().wantsSound) playFrom(sentence);
    else follower?.visit(heading);
  }

  function comeBack(): void {
    raiseTapShield();
    if (spoken) follower?.comeBack(spoken);
  }

  const renderItem = useCallback(
    ({ item }: { item: Passage }) => (
      <PassageText passage={item} text={text} onPlayFrom={silent ? undefined : playFrom} />
    ),
    [text, silent, playFrom],
  );

  return (
    <View style={styles.page}>
      <TextTools
        text={text}
        headings={headings}
        spokenHeading={spoken && headings.findLast(({ block }) => block <= spoken.block)}
        onJump={jumpTo}
      />
      <FlashList
        ref={list}
        testID="article-text"
        tabIndex={0}
        data={passages}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={kindOf}
        contentContainerStyle={styles.content}
        onLoad={() => list.current && setFollower(new Follower(list.current, setAway, !reducedMotion))}
        onScroll={() => follower?.review()}
        onScrollBeginDrag={() => follower?.setDragging(true)}
        onScrollEndDrag={() => follower?.setDragging(false)}
      />
      {away && <Button size="small" label="Follow the voice" onPress={comeBack} style={styles.comeBack} />}
    </View>
  );
}
