import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/card';
import { Text } from '../../components/text';
import { SPACE } from '../../theme/measures';

interface SectionProps {
  title: string;
  /** Rows. */
  children: ReactNode;
  /** What goes under the card, such as an error. */
  below?: ReactNode;
}

export function Section({ title, children, below }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} variant="small" bold colour="hint">
        {title}
      </Text>
      <Card rows>{children}</Card>
      {below}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.s, paddingBottom: SPACE.xs } });
