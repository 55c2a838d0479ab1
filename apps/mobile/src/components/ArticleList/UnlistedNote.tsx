import type { ReactNode } from 'react';
import { View } from 'react-native';
import { NEEDS_CONNECTION } from '../../api';
import { useOffline, usePlaylistStore, useUnlistedCount } from '../../stores';
import type { ListTab } from '../../types/listView';
import { counted } from '../../utils/counted';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { styles } from './ArticleList.styles';

/** After a start without a sync, how many articles the list cannot show, and why. */
export function UnlistedNote({ tab, belowRows }: { tab: ListTab; belowRows: boolean }): ReactNode {
  const count = useUnlistedCount(tab === 'favourites' ? tab : 'all');
  const offline = useOffline();
  const failure = usePlaylistStore((playlist) => playlist.failure);
  if (count === 0) return null;

  const articles = counted(count, belowRows ? 'more article' : 'article');
  // An empty playlist gives the reason in its own notice.
  const refused = `${articles} couldn't be loaded${belowRows ? `. ${failure}` : ''}`;
  return (
    <View style={styles.unlisted}>
      <Icon name={offline ? 'offline' : 'alert'} size={18} color="inkSoft" />
      <AppText variant="supporting" color="inkSoft" style={styles.unlistedWords}>
        {offline ? `${articles}. ${NEEDS_CONNECTION}` : refused}
      </AppText>
    </View>
  );
}
