import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLargeText } from '../theme/large-text';
import { RADIUS, SPACE } from '../theme/measures';
import { themedStyles } from '../theme/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface NoticeProps {
  message: string;
  icon?: IconName;
}

/** A tinted aside: something worth knowing that isn't an error. */
export function Notice({ message, icon = 'info' }: NoticeProps): ReactElement {
  const styles = useStyles();
  const large = useLargeText();
  return (
    <View style={styles.notice}>
      {!large && <Icon name={icon} size={20} colour="accent" />}
      <Text variant="small" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  notice: {
    flexDirection: 'row',
    gap: SPACE.m,
    padding: SPACE.m,
    borderRadius: RADIUS,
    backgroundColor: colours.tint,
  },
  message: { flex: 1 },
}));
