import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import type { IconName } from '../Icon';
import { IconDisc } from '../IconDisc';
import { Illustration } from '../Illustration';
import { styles } from './Notice.styles';

interface NoticeProps {
  title: string;
  message?: string;
  /** Takes the place of the illustration. */
  icon?: IconName;
  action?: ButtonProps;
}

/** Fills a space that is empty or failed to load, and says what to do next. */
export function Notice({ title, message, icon, action }: NoticeProps): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.notice}>
      {icon ? <IconDisc icon={icon} size={56} /> : <Illustration width={Math.min(220, height / 4)} />}
      <View style={styles.words}>
        <AppText variant="headline" role="heading" centred>
          {title}
        </AppText>
        {message ? (
          <AppText color="inkSoft" centred>
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <Button variant="tinted" {...action} />}
    </View>
  );
}
