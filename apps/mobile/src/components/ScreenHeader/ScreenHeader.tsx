import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { TitleBlock, type Titles } from '../TitleBlock';
import { useStyles } from './ScreenHeader.styles';

interface ScreenHeaderProps extends Partial<Titles> {
  onBack?: () => void;
  /** Sets the title as a masthead. */
  large?: boolean;
  /** Actions at the right edge. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, large, children }: ScreenHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={large ? styles.large : styles.ruled}>
      <View style={styles.bar}>
        {onBack && <IconButton icon="chevronLeft" label="Back" onPress={onBack} />}
        {title ? (
          <TitleBlock title={title} large={large} style={[styles.title, !onBack && styles.atGutter]} />
        ) : (
          <View style={styles.gap} />
        )}
        {children}
      </View>
      {subtitle ? (
        <AppText variant="supporting" color="inkSoft" style={styles.subtitle}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}
