import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { useStyles } from './ScreenHeader.styles';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Sets the title as a masthead. */
  large?: boolean;
  /** Actions at the right edge. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, large, children }: ScreenHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.header, large ? styles.large : styles.ruled]}>
      {onBack && <IconButton icon="chevronLeft" label="Back" onPress={onBack} />}
      <View style={[styles.titles, !onBack && styles.atGutter]}>
        <AppText variant={large ? 'display' : 'title'} role="heading" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="supporting" color="inkSoft">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}
