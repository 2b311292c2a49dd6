import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, type TextProps } from './text';

/** One quiet line under a text that asks for money, codes or papers. It accuses nobody. */
export function Caution(props: Omit<TextProps, 'children'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="caption" colour="hint" {...props}>
      {t('caution')}
    </Text>
  );
}
