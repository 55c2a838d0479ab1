import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useStyles } from './OfflineBanner.styles';

const MESSAGE = "You're offline. Downloads still play.";

export function OfflineBanner(): ReactNode {
  const styles = useStyles();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(MESSAGE);
  }, []);

  return (
    <View role="alert" style={styles.banner}>
      <Icon name="offline" size={18} color="caution" />
      <AppText variant="label" color="caution" style={styles.message}>
        {MESSAGE}
      </AppText>
    </View>
  );
}
