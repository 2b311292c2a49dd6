import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/text';
import { SPACE } from '../../theme/measures';

export function PagePart({ heading, body }: { heading: string; body: string }): ReactElement {
  return (
    <View style={styles.part}>
      <Text role="heading" aria-level={2} bold>
        {heading}
      </Text>
      <Text selectable>{body}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ part: { gap: SPACE.xs, paddingBottom: SPACE.s } });
