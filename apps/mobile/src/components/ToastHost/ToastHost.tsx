import { type ReactNode, useEffect } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissToast, raiseTapShield, useOverlayStore, useToastStore, type Toast } from '../../stores';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { useStyles } from './ToastHost.styles';

interface ToastHostProps {
  /** The room to leave above the safe area, for whatever floats there. */
  bottom?: number;
  /** Sheets and dialogs cover the root's host, so they carry their own, at the top of the screen. */
  inOverlay?: boolean;
}

// Browsers announce through a live region; phones are told by showToast.
const live = Platform.OS === 'web' ? 'polite' : undefined;

function ToastCard({ message, action, expiresAt }: Toast): ReactNode {
  const styles = useStyles();

  useEffect(() => {
    const timer = setTimeout(dismissToast, expiresAt - Date.now());
    return () => clearTimeout(timer);
  }, [expiresAt]);

  return (
    <View style={[styles.toast, !action && styles.passive]}>
      <AppText color="inkInverse" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Pressable
          role="button"
          onPress={() => {
            raiseTapShield();
            dismissToast();
            action.onPress();
          }}
          style={({ pressed }) => [styles.action, pressed && styles.pressed]}
        >
          <AppText variant="button" color="inkInverse" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}

export function ToastHost({ bottom = 0, inOverlay = false }: ToastHostProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  const covered = useOverlayStore(({ line }) => !inOverlay && line.length > 0);
  const place = inOverlay ? { top: spacing.lg } : { bottom: insets.bottom + bottom + spacing.lg };
  return (
    <View aria-live={live} style={[styles.host, place]}>
      {toast && !covered && <ToastCard {...toast} />}
    </View>
  );
}
