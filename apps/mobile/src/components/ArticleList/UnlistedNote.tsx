import type { ReactNode } from 'react';
import { View } from 'react-native';
import { NEEDS_CONNECTION } from '../../api';
import { useUnlistedCount } from '../../stores';
import type { ListTab } from '../../types/listView';
import { counted } from '../../utils/counted';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { styles } from './ArticleList.styles';

/** After a start without a connection, how many articles the list cannot show. */
export function UnlistedNote({ tab, belowRows }: { tab: ListTab; belowRows: boolean }): ReactNode {
  const count = useUnlistedCount(tab === 'favourites' ? tab : 'all');
  if (count === 0) return null;
  return (
    <View style={styles.unlisted}>
      <Icon name="offline" size={18} color="inkSoft" />
      <AppText variant="supporting" color="inkSoft" style={styles.unlistedWords}>
        {counted(count, belowRows ? 'more article' : 'article')}. {NEEDS_CONNECTION}
      </AppText>
    </View>
  );
}
