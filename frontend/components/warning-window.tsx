import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectConfig } from '../store/me';
import { acknowledgeWarning, selectWarning } from '../store/moderation';
import { Button } from './button';
import { Notice } from './notice';
import { Text } from './text';
import { Window } from './window';

/** Shows a moderator's warning, over any screen, until the member acknowledges it. */
export function WarningWindow(): ReactElement | null {
  const { t } = useTranslation(['report', 'common']);
  const dispatch = useAppDispatch();
  const warning = useAppSelector(selectWarning);
  const address = useAppSelector((state) => selectConfig(state)?.contactEmail);
  if (!warning) return null;

  const { id, rule, note } = warning;
  return (
    <Window
      title={t('warning.title')}
      actions={
        <Button
          label={t('warning.acknowledge')}
          onPress={() => void dispatch(acknowledgeWarning(id))}
        />
      }
    >
      <Text centred>{rule ? t(`common:rules.${rule}`) : t('warning.unnamedRule')}</Text>
      <Notice icon="message-square" message={note} />
      <Text variant="small" colour="hint" centred>
        {t('warning.consequence')} {address && t('warning.appeal', { address })}
      </Text>
    </Window>
  );
}
