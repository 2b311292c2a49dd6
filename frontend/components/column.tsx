import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { COLUMN_WIDTH, SPACE } from '../theme/measures';

/** The one centred column, with the screen's side margins. */
export function Column({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[styles.column, style]} />;
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACE.gutter,
  },
});
