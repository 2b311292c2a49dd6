import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useLargeText } from '../theme/large-text';
import { CONTROL_HEIGHT, SPACE } from '../theme/measures';
import { themedStyles } from '../theme/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export interface RowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  label: string;
  detail?: string;
  /** The current setting, shown on the right, or beneath with large text. */
  value?: string;
  icon?: IconName;
  left?: ReactNode;
  /** A chevron, by default, on a row that can be pressed. */
  right?: ReactNode;
  danger?: boolean;
  /** Draws a line above the row. */
  divided?: boolean;
  onPress?: () => void;
}

export function Row({
  label,
  detail,
  value,
  icon,
  left,
  onPress,
  right = onPress && <Icon name="chevron-right" size={18} colour="hint" />,
  danger,
  divided,
  ...control
}: RowProps): ReactElement {
  const styles = useStyles();
  const large = useLargeText();
  const look = [styles.row, divided && styles.divided];
  const content = (
    <>
      {left}
      {icon && !large && <Icon name={icon} size={20} colour={danger ? 'danger' : 'accent'} />}
      <View style={styles.words}>
        <Text colour={danger ? 'danger' : 'text'}>{label}</Text>
        {detail !== undefined && (
          <Text variant="small" colour="hint">
            {detail}
          </Text>
        )}
        {value !== undefined && large && (
          <Text variant="small" colour="hint">
            {value}
          </Text>
        )}
      </View>
      {value !== undefined && !large && (
        <Text variant="small" colour="hint" style={styles.value}>
          {value}
        </Text>
      )}
      {right}
    </>
  );

  return onPress ? (
    <Touchable {...control} onPress={onPress} style={look}>
      {content}
    </Touchable>
  ) : (
    <View style={look}>{content}</View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: SPACE.m,
  },
  divided: { borderTopWidth: 1, borderColor: colours.line },
  words: { flex: 1 },
  value: { maxWidth: '40%', textAlign: 'right' },
}));
