import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../AppText';
import { SiteTile } from '../SiteTile';
import { styles } from './RowSummary.styles';

interface RowSummaryProps {
  site: string;
  title: string;
  language?: string;
  details: string;
  /** For what is finished, or cannot be played. */
  muted: boolean;
  /** Badges. */
  children: ReactNode;
}

const LARGE_TEXT = 1.3;

/** What every row of the playlist shows. */
export function RowSummary({ site, title, language, details, muted, children }: RowSummaryProps): ReactNode {
  const largeText = useWindowDimensions().fontScale > LARGE_TEXT;
  return (
    <View style={styles.summary}>
      {!largeText && <SiteTile site={site} />}
      <View style={styles.words}>
        <AppText
          variant="rowTitle"
          language={language}
          color={muted ? 'inkSoft' : 'ink'}
          numberOfLines={largeText ? 4 : 2}
        >
          {title.replace(/^https?:\/\/(www\.)?/, '')}
        </AppText>
        <AppText variant="supporting" color="inkSoft">
          {details}
        </AppText>
        <View style={styles.badges}>{children}</View>
      </View>
    </View>
  );
}
