import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TapShield } from '../TapShield';
import { ToastHost } from '../ToastHost';
import { useStyles } from './Overlay.styles';
import type { Presence } from './usePresence';

interface OverlayProps {
  presence: Presence;
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** What sheets and dialogs share: the scrim, the ways to close, room for the keyboard, and toasts on top. */
export function Overlay({ presence: { shown, progress }, label, onClose, children }: OverlayProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const fade = useAnimatedStyle(() => ({ opacity: progress.get() }));
  if (!shown) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <Animated.View
        aria-hidden
        style={[styles.scrim, fade]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View onAccessibilityEscape={onClose} style={[styles.layer, { marginTop: insets.top }]}>
          {children}
          <ToastHost inOverlay />
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}
