import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FORCED_OUTLINE } from '../theme/measures';
import { themedStyles } from '../theme/theme';
import { Row, type RowProps } from './row';

interface ToggleProps extends Pick<RowProps, 'label' | 'detail' | 'icon' | 'divided' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row that is one switch, so that its whole width is the target. */
export function Toggle({ value, onChange, ...row }: ToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      right={
        <View style={[styles.track, value && styles.on]}>
          <View style={[styles.thumb, value && styles.solid]} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles(({ colours }) => ({
  track: {
    ...FORCED_OUTLINE,
    width: 48,
    padding: 2,
    borderRadius: 14,
    backgroundColor: colours.hint,
  },
  on: { alignItems: 'flex-end', backgroundColor: colours.brand },
  // In forced colours only borders are drawn: a ring when off, and a full disc when on.
  thumb: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 2,
    borderColor: colours.white,
    backgroundColor: colours.white,
  },
  solid: { borderWidth: 11 },
}));
