import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Button } from '../../components';
import { useListedArticles } from '../../hooks/useListedArticles';
import { deleteWithUndo } from '../../playlist/deleting';
import type { ListView } from '../../types/listView';
import { useStyles } from './PlaylistScreen.styles';

/** Deletes the finished articles that are shown, except for favourites, which the listener chose to keep. */
export function ClearFinished({ view }: { view: ListView }): ReactNode {
  const styles = useStyles();
  const clearable = useListedArticles(view).filter(({ favourite }) => !favourite);
  if (clearable.length === 0) return null;
  return (
    <View style={styles.clearing}>
      <AppText variant="supporting" color="inkSoft">
        {clearable.length} to clear. Favourites stay.
      </AppText>
      <Button size="small" variant="plain" label="Clear finished" onPress={() => deleteWithUndo(...clearable)} />
    </View>
  );
}
