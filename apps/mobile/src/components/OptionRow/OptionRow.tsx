import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { IconDisc } from '../IconDisc';
import { useStyles } from './OptionRow.styles';
import { SwitchMark } from './SwitchMark';

interface OptionRowProps {
  title: string;
  /** For a title that comes from an article. */
  language?: string;
  icon?: IconName;
  /** A second line, under the title. */
  detail?: string;
  /** A short value at the right edge. */
  value?: string;
  /** Makes the row a switch. */
  checked?: boolean;
  /** A link shows a chevron, since it leads somewhere. */
  kind?: 'link' | 'action' | 'destructive';
  onPress?: () => void;
}

export function OptionRow({
  title,
  language,
  icon,
  detail,
  value,
  checked,
  kind = 'link',
  onPress,
}: OptionRowProps): ReactNode {
  const styles = useStyles();
  const largeText = useLargeText();
  const destructive = kind === 'destructive';
  const isSwitch = checked !== undefined;
  const content = (
    <>
      {icon && !largeText && <IconDisc icon={icon} size={36} tone={destructive ? 'critical' : 'neutral'} />}
      <View style={styles.words}>
        <AppText variant="bodyStrong" language={language} color={destructive ? 'critical' : 'ink'}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="supporting" color="inkSoft">
            {detail}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText color="inkSoft" style={styles.value}>
          {value}
        </AppText>
      ) : null}
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={checked}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
      {isSwitch ? (
        <SwitchMark on={checked} />
      ) : (
        kind === 'link' && <Icon name="chevronRight" size={16} color="inkFaint" />
      )}
    </Pressable>
  );
}
