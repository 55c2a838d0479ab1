import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { AppText } from '../AppText';
import { SiteTile } from '../SiteTile';
import { styles } from './RowSummary.styles';

interface RowSummaryProps {
  site: string;
  title: string;
  language?: string;
  /** Such as "6 min" or "4 min left". */
  time?: string;
  /** For what is finished, or cannot be played. */
  muted: boolean;
  /** Badges. */
  children: ReactNode;
}

/** What every row of the playlist shows. */
export function RowSummary({ site, title, language, time, muted, children }: RowSummaryProps): ReactNode {
  const largeText = useLargeText();
  return (
    <View style={styles.summary}>
      {!largeText && <SiteTile site={site} muted={muted} />}
      <View style={styles.words}>
        <View style={styles.names}>
          <AppText
            variant="rowTitle"
            language={language}
            color={muted ? 'inkSoft' : 'ink'}
            numberOfLines={largeText ? 4 : 2}
          >
            {title.replace(/^https?:\/\/(www\.)?/, '')}
          </AppText>
          <View style={!largeText && styles.details}>
            <AppText variant="supporting" color="inkSoft" numberOfLines={1} style={styles.site}>
              {site}
            </AppText>
            {time ? (
              <AppText variant="supporting" color="inkSoft" style={styles.time}>
                {largeText ? time : `· ${time}`}
              </AppText>
            ) : null}
          </View>
        </View>
        <View style={styles.badges}>{children}</View>
      </View>
    </View>
  );
}
