import { memo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '../../components';
import { useRoom } from '../../hooks/useRoom';
import type { ListTab } from '../../types/listView';
import { useStyles } from './PlaylistScreen.styles';

const tabs: [ListTab, string][] = [
  ['all', 'All'],
  ['favourites', 'Favourites'],
  ['toHear', 'To hear'],
  ['finished', 'Finished'],
];

const NARROWEST_AT_FULL_SIZE = 360;

interface TabsProps {
  chosen: ListTab;
  onChoose: (tab: ListTab) => void;
}

/** They fit the narrowest phone, and scroll sideways under large text. */
export const Tabs = memo(function Tabs({ chosen, onChoose }: TabsProps): ReactNode {
  const styles = useStyles();
  const dense = useRoom().width < NARROWEST_AT_FULL_SIZE;
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.tabBar}
    >
      <View role="tablist" style={[styles.tabs, dense && styles.denseTabs]}>
        {tabs.map(([tab, label]) => (
          <Chip
            key={tab}
            role="tab"
            label={label}
            dense={dense}
            selected={tab === chosen}
            onPress={() => onChoose(tab)}
          />
        ))}
      </View>
    </ScrollView>
  );
});
