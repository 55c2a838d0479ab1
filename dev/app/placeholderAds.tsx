import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { AdProvider, BannerProps } from '../../apps/mobile/src/ads/adInterface';
import { AppText } from '../../apps/mobile/src/components/AppText';
import { Button } from '../../apps/mobile/src/components/Button';
import { spacing, themedStyles } from '../../apps/mobile/src/theme';

const useStyles = themedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));

function Banner({ onUpgrade }: BannerProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <AppText variant="capitals" color="inkFaint">
        Advertisement
      </AppText>
      <Button label="Remove ads" variant="plain" size="small" onPress={onUpgrade} />
    </View>
  );
}

export const adProvider: AdProvider | null = { Banner };
