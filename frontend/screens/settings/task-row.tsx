import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Row, type RowProps } from '../../components/row';
import { useTheme } from '../../theme/theme';

interface TaskRowProps extends Omit<RowProps, 'right'> {
  busy: boolean;
  onPress: () => void;
}

/** A row that does something on the spot. While it is busy it spins, and ignores presses. */
export function TaskRow({ busy, onPress, ...row }: TaskRowProps): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  return (
    <Row
      {...row}
      right={busy && <ActivityIndicator aria-label={t('loading')} color={colours.accent} />}
      onPress={() => !busy && onPress()}
    />
  );
}
