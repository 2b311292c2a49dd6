import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { SPACE } from '../../theme/measures';

/** The face of a card that leads somewhere: a title, a line under it and a chevron. */
export function CardLink({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text bold style={styles.title}>
          {title}
        </Text>
        {children}
      </View>
      <Icon name="chevron-right" size={20} colour="hint" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginRight: -SPACE.xs },
  title: { fontSize: 15, lineHeight: 21 },
  words: { flex: 1 },
});
