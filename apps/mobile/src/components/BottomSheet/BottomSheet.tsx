import { type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../IconButton';
import { Overlay, usePresence } from '../Overlay';
import { TitleBlock, type Titles } from '../TitleBlock';
import { useStyles } from './BottomSheet.styles';
import { useDragToClose } from './useDragToClose';

interface BottomSheetProps extends Titles {
  visible: boolean;
  onClose: () => void;
  /** Takes most of the screen, and leaves padding and scrolling to the list inside. */
  tall?: boolean;
  /** Holds OptionRows, which bring their own padding. */
  rows?: boolean;
  children: ReactNode;
}

const SHORT_SCREEN_HEIGHT = 700;

export function BottomSheet({ visible, onClose, title, subtitle, tall, rows, children }: BottomSheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const screen = useWindowDimensions();
  const [height, setHeight] = useState(screen.height);
  const presence = usePresence(visible);
  const { progress } = presence;
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - progress.get()) * height }] }));
  const drag = useDragToClose(progress, height, onClose);
  const tallStyle = screen.height / screen.fontScale < SHORT_SCREEN_HEIGHT ? styles.tallOnShortScreen : styles.tall;

  return (
    <Overlay presence={presence} label={title} onClose={onClose}>
      <Animated.View
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={[styles.sheet, tall && tallStyle, { paddingBottom: insets.bottom }, slide]}
      >
        <View {...drag}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <TitleBlock title={title} subtitle={subtitle} />
            <IconButton icon="close" label="Close" color="inkSoft" onPress={onClose} />
          </View>
        </View>
        {tall ? (
          children
        ) : (
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={rows ? styles.rows : styles.body}
          >
            {children}
          </ScrollView>
        )}
      </Animated.View>
    </Overlay>
  );
}
