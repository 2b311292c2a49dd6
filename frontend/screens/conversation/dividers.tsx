import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeDay } from '../../chat/describe-day';
import { Column } from '../../components/column';
import { Text } from '../../components/text';
import { useMinute } from '../../components/use-minute';
import { SPACE } from '../../theme/measures';
import { themedStyles } from '../../theme/theme';

export function DayDivider({ at }: { at: string }): ReactElement {
  const styles = useStyles();
  return (
    <Column style={styles.row}>
      <Text variant="caption" bold centred colour="hint" style={styles.words}>
        {describeDay(at, useMinute())}
      </Text>
    </Column>
  );
}

export function NewMessagesLine(): ReactElement {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  return (
    <Column style={styles.row}>
      <View style={styles.rule} />
      <Text variant="caption" bold centred colour="accent" style={styles.words}>
        {t('newMessages')}
      </Text>
      <View style={styles.rule} />
    </Column>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    marginHorizontal: 'auto',
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
  },
  words: { flexShrink: 1, textTransform: 'uppercase', letterSpacing: 0.5 },
  rule: { flex: 1, borderTopWidth: 1, borderColor: colours.accent },
}));
