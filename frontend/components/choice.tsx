import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/theme';
import { Icon } from './icon';
import { Row, type RowProps } from './row';

interface ChoiceProps extends Pick<RowProps, 'label' | 'detail' | 'divided' | 'disabled'> {
  /** Radios go in a view with the role `radiogroup`. */
  role: 'radio' | 'checkbox';
  checked: boolean;
  onPress: () => void;
}

export function Choice({ checked, ...row }: ChoiceProps): ReactElement {
  const styles = useStyles();
  return (
    <Row
      {...row}
      aria-checked={checked}
      right={null}
      left={
        <View style={[styles.mark, styles[row.role], checked && styles.checked]}>
          {checked && <Icon name="check" size={16} colour="white" />}
        </View>
      }
    />
  );
}

const useStyles = themedStyles(({ colours }) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colours.hint,
  },
  radio: { borderRadius: 12 },
  checkbox: { borderRadius: 6 },
  checked: { borderColor: colours.brand, backgroundColor: colours.brand },
}));
