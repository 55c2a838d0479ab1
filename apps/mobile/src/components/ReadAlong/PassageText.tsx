import { TITLE_BLOCK, type ArticleWithText, type Omission, type TextPlace } from '@earmark/contract';
import { memo, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import { useRoom } from '../../hooks/useRoom';
import { useDisplayStore, usePlaybackStore } from '../../stores';
import { headlineScale, isRightToLeft, textStyle } from '../../theme';
import { AppText } from '../AppText';
import { sentencesIn, spokenIn, toStretches, type Passage } from './passages';
import { MARGINS, useStyles } from './ReadAlong.styles';

interface PassageTextProps {
  passage: Passage;
  text: ArticleWithText;
  /** Left out for an article that has no audio. */
  onPlayFrom?: (sentence: TextPlace) => void;
}

const omissionNotes: Record<Omission, string> = {
  code: 'Code left out',
  table: 'Table left out',
  pages: 'Further pages left out',
};

export const PassageText = memo(function PassageText({ passage, text, onPlayFrom }: PassageTextProps): ReactNode {
  const styles = useStyles();
  const { width } = useRoom();
  const textScale = useDisplayStore((display) => display.textScale);
  const sentences = sentencesIn(passage, text.sentences);
  const spoken = usePlaybackStore((playback) => {
    const sentence = spokenIn(text, playback);
    return sentence && sentences.includes(sentence) ? sentence : null;
  });
  const { language, author } = text;
  const { source } = passage;
  const heading = source.kind === 'heading';
  const isTitle = passage.block === TITLE_BLOCK;
  const omissions = passage.to === source.text.length ? source.omittedAfter : undefined;

  return (
    <View style={[styles.passage, heading && styles.heading]}>
      <View style={[styles.marked, isRightToLeft(language) && styles.rightToLeft]}>
        {source.kind === 'quote' && <View style={styles.quoteRule} />}
        {source.kind === 'item' && (
          <AppText variant="article" scale={textScale} color="inkFaint" aria-hidden>
            •
          </AppText>
        )}
        <AppText
          variant={isTitle ? 'display' : heading ? 'headline' : 'article'}
          scale={textScale * (isTitle ? headlineScale(source.text, (width - MARGINS) / textScale) : 1)}
          role={heading ? 'heading' : undefined}
          language={language}
          style={styles.words}
        >
          {toStretches(passage, sentences).map(({ sentence, runs }, index) => (
            <Text
              key={index}
              onPress={sentence && onPlayFrom && (() => onPlayFrom(sentence))}
              {...(sentence === spoken && { testID: 'spoken-sentence', style: styles.spoken })}
            >
              {runs.map((run, place) =>
                run.bold && !heading ? (
                  <Text key={place} style={textStyle('articleBold', language, textScale)}>
                    {run.text}
                  </Text>
                ) : (
                  run.text
                ),
              )}
            </Text>
          ))}
        </AppText>
      </View>
      {isTitle && author ? (
        <AppText color="inkSoft" language={language}>
          {author}
        </AppText>
      ) : null}
      {omissions?.map((omission) => (
        <AppText key={omission} variant="supporting" color="inkSoft" centred style={styles.omission}>
          {omissionNotes[omission]}
        </AppText>
      ))}
    </View>
  );
});
