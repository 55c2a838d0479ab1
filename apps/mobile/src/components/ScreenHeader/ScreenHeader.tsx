import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../IconButton';
import { TitleBlock, type Titles } from '../TitleBlock';
import { useStyles } from './ScreenHeader.styles';

interface ScreenHeaderProps extends Titles {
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
      <TitleBlock title={title} subtitle={subtitle} large={large} style={[styles.titles, !onBack && styles.atGutter]} />
      {children}
    </View>
  );
}
