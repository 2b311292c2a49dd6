import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColourName } from '../theme/colours';
import { PINNED_TEXT_SCALE } from '../theme/large-text';
import { TOUCH_TARGET } from '../theme/measures';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface LinkButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  colour?: ColourName;
  centred?: boolean;
}

export function LinkButton({
  label,
  colour = 'accent',
  centred = true,
  style,
  ...props
}: LinkButtonProps): ReactElement {
  return (
    <Touchable {...props} style={[styles.target, style]}>
      <Text
        variant="small"
        bold
        centred={centred}
        colour={colour}
        maxFontSizeMultiplier={PINNED_TEXT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
});
