import { type Article, type TextBlock, type TextPlace } from '@earmark/contract';
import { useState, type ReactNode } from 'react';
import { Pressable, Text, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useShallow } from 'zustand/react/shallow';
import { usePlaybackStore, type Playback } from '../../stores';
import { textStyle, useTheme, useTint } from '../../theme';
import { siteNameOf } from '../../utils/siteName';
import { AppText } from '../AppText';
import { FOLD_SIZE, useStyles } from './ArticleCover.styles';

const FEWEST_LINES = 3;
const SENTENCES_AHEAD = 6;
// What one letter of the larger type takes up, with the ragged ends of lines.
const LARGE_LETTER_AREA = 340;
const SMALL_SCALE = 0.78;
// Over a whole page, a tile's tint would be loud. This is an alpha, in hexadecimal.
const THINNED = '99';

/** With the space or line break that follows it. The title stands above the page already, so it has none here. */
function wordsOf({ block, from, to }: TextPlace, blocks: TextBlock[]): string {
  const text = blocks[block]?.text;
  return text ? text.slice(from, to) + (to < text.length ? ' ' : '\n') : '';
}

function wordsAround({ text, place }: Playback): { spoken: string; coming: string } {
  const sentences = text?.sentences.slice(place.sentence, place.sentence + SENTENCES_AHEAD) ?? [];
  const [spoken = '', ...coming] = sentences.map((sentence) => wordsOf(sentence, text?.blocks ?? []));
  return { spoken, coming: coming.join('').trimEnd() };
}

interface SpokenPageProps {
  article: Article;
  cramped: boolean;
  onPress: () => void;
}

/** A dog-eared page in the site's tint. The sentence being spoken heads it, and those to come fill it faintly. */
export function SpokenPage({ article, cramped, onPress }: SpokenPageProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const tint = useTint(siteNameOf(article));
  const { spoken, coming } = usePlaybackStore(useShallow(wordsAround));
  const [room, setRoom] = useState({ width: 0, height: 0 });

  const fitsLarge = spoken.length * LARGE_LETTER_AREA * fontScale ** 2 <= room.width * room.height;
  const scale = fitsLarge && !cramped ? 1 : SMALL_SCALE;
  const lineHeightAt = (size: number): number => textStyle('quotation', article.language, size).lineHeight * fontScale;

  return (
    <Pressable
      role="button"
      aria-label="Show the whole text"
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.page,
        cramped && styles.crampedPage,
        { backgroundColor: tint.wash + THINNED },
        pressed && styles.pagePressed,
      ]}
    >
      <Svg width={FOLD_SIZE} height={FOLD_SIZE} viewBox="0 0 14 14" style={styles.fold}>
        <Path d="M0 0h14v14z" fill={colors.paper} />
        <Path d="M0 0l14 14H4a4 4 0 0 1-4-4z" fill={tint.text} fillOpacity={0.25} />
      </Svg>
      <View
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
        style={[styles.lines, { minHeight: FEWEST_LINES * lineHeightAt(SMALL_SCALE) }]}
      >
        <AppText
          variant="quotation"
          scale={scale}
          color="inkFaint"
          language={article.language}
          numberOfLines={Math.max(FEWEST_LINES, Math.floor(room.height / lineHeightAt(scale)))}
          style={styles.sentences}
        >
          {spoken ? (
            <Text testID="cover-sentence" style={{ color: colors.ink }}>
              {spoken}
            </Text>
          ) : null}
          {coming}
        </AppText>
      </View>
    </Pressable>
  );
}
