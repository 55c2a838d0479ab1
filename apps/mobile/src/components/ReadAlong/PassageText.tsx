import { TITLE_BLOCK, type TimedSentence } from '@earmark/contract';
import { memo, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { play, seekTo } from '../../playback/listening';
import { spokenSentenceOf } from '../../playback/timeline';
import { usePlaybackStore } from '../../stores';
import { isRightToLeft, textStyle } from '../../theme';
import { AppText } from '../AppText';
import { sentencesIn, toStretches, type Passage } from './passages';
import { useStyles } from './ReadAlong.styles';

interface PassageTextProps {
  passage: Passage;
  language: string;
}

function playFrom({ startSec }: TimedSentence): void {
  seekTo(startSec);
  play();
}

export const PassageText = memo(function PassageText({ passage, language }: PassageTextProps): ReactNode {
  const styles = useStyles();
  const sentences = usePlaybackStore(useShallow(({ audio }) => sentencesIn(passage, audio?.sentences ?? [])));
  const spoken = usePlaybackStore((playback) => {
    const sentence = spokenSentenceOf(playback);
    return sentence && sentences.includes(sentence) ? sentence : null;
  });
  const { kind } = passage.source;
  const heading = kind === 'heading';
  const headingVariant = passage.block === TITLE_BLOCK ? 'display' : 'headline';

  return (
    <View style={[styles.passage, heading && styles.heading, isRightToLeft(language) && styles.rightToLeft]}>
      {kind === 'quote' && <View style={styles.quoteRule} />}
      {kind === 'item' && (
        <AppText variant="article" color="inkFaint" aria-hidden>
          •
        </AppText>
      )}
      <AppText
        variant={heading ? headingVariant : 'article'}
        role={heading ? 'heading' : undefined}
        language={language}
        style={styles.words}
      >
        {toStretches(passage, sentences).map(({ sentence, runs }, index) => (
          <Text
            key={index}
            onPress={sentence && (() => playFrom(sentence))}
            {...(sentence === spoken && { testID: 'spoken-sentence', style: styles.spoken })}
          >
            {runs.map(({ text, bold }, run) =>
              bold && !heading ? (
                <Text key={run} style={textStyle('articleBold', language)}>
                  {text}
                </Text>
              ) : (
                text
              ),
            )}
          </Text>
        ))}
      </AppText>
    </View>
  );
});
