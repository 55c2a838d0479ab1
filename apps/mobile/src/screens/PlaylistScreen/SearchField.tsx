import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { IconButton, TextField } from '../../components';
import { useStyles } from './PlaylistScreen.styles';

interface SearchFieldProps {
  search: string;
  onChange: (search: string) => void;
  onClose: () => void;
}

/** Takes the header's place, which leaves room for results above the keyboard. */
export function SearchField({ search, onChange, onClose }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const inFront = useIsFocused();

  useEffect(() => {
    if (!inFront || Platform.OS !== 'android') return undefined;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [inFront, onClose]);

  return (
    <View style={styles.search}>
      <TextField
        icon="search"
        label="Search by title or site"
        value={search}
        onChangeText={onChange}
        onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && onClose()}
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        trailing={<IconButton icon="close" label="Close search" iconSize={20} color="inkSoft" onPress={onClose} />}
      />
    </View>
  );
}
