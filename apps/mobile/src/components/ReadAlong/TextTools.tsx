import type { ArticleWithText } from '@earmark/contract';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDisplayStore } from '../../stores';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { OptionRow } from '../OptionRow';
import type { Passage } from './passages';
import { useStyles } from './ReadAlong.styles';

const textScales = [0.88, 1, 1.12, 1.3, 1.5, 1.75];

function TextSizeButtons(): ReactNode {
  const step = useDisplayStore(({ textScale }) => textScales.indexOf(textScale));
  const buttons = [
    { icon: 'textSmaller', label: 'Smaller text', textScale: textScales[step - 1] },
    { icon: 'textLarger', label: 'Larger text', textScale: textScales[step + 1] },
  ] as const;
  return buttons.map(({ icon, label, textScale }) => (
    <IconButton
      key={icon}
      icon={icon}
      label={label}
      color="inkSoft"
      disabled={!textScale}
      onPress={() => useDisplayStore.setState({ textScale })}
    />
  ));
}

interface TextToolsProps {
  text: ArticleWithText;
  /** The title, then the headings. */
  headings: Passage[];
  /** The one that the voice is under. */
  spokenHeading?: Passage;
  onJump: (heading: Passage) => void;
}

/** The bar above the text: its headings and its size. */
export function TextTools({ text, headings, spokenHeading, onJump }: TextToolsProps): ReactNode {
  const styles = useStyles();
  const [choosing, setChoosing] = useState(false);
  return (
    <View style={styles.tools}>
      <View style={styles.firstTool}>
        {headings.length > 1 ? (
          <Button size="small" variant="plain" icon="contents" label="Contents" onPress={() => setChoosing(true)} />
        ) : (
          <AppText variant="supporting" color="inkFaint" style={styles.wordCount}>
            {text.wordCount.toLocaleString('en')} words
          </AppText>
        )}
      </View>
      <TextSizeButtons />
      <BottomSheet rows visible={choosing} onClose={() => setChoosing(false)} title="Contents">
        {headings.map((heading) => (
          <OptionRow
            key={heading.block}
            kind="action"
            title={heading.source.text}
            language={text.language}
            value={heading === spokenHeading ? 'Now' : undefined}
            onPress={() => {
              setChoosing(false);
              onJump(heading);
            }}
          />
        ))}
      </BottomSheet>
    </View>
  );
}
