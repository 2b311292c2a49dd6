import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColourName } from '../theme/colours';
import { TOUCH_TARGET } from '../theme/measures';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  colour?: ColourName;
}

export function IconButton({
  icon,
  label,
  colour,
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable {...props} aria-label={label} style={[styles.target, style]}>
      <Icon name={icon} colour={colour} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
