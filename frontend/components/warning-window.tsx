import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../store/hooks';
import { selectConfig, selectMe } from '../store/session/me';
import { useReadWarningMutation, useWarningsQuery } from '../store/session/warnings';
import { Button } from './button';
import { Notice } from './notice';
import { Text } from './text';
import { Window } from './window';

/** Shows a moderator's warning or note, over any screen, until the member acknowledges it. */
export function WarningWindow(): ReactElement | null {
  const { t } = useTranslation(['settings', 'common']);
  const hasWarnings = useAppSelector((state) => selectMe(state)?.hasWarnings);
  const { currentData: data } = useWarningsQuery(undefined, { skip: !hasWarnings });
  const [markRead] = useReadWarningMutation();
  // Hidden at once, so that a warning can't trap a member who is offline.
  const [readIds, setReadIds] = useState<string[]>([]);
  const warning = data?.warnings.find(({ id }) => !readIds.includes(id));
  const address = useAppSelector((state) => selectConfig(state)?.contactEmail);
  if (!warning) return null;

  const { id, kind, rule, note } = warning;
  const isNote = kind === 'note';

  function acknowledge(): void {
    setReadIds([...readIds, id]);
    void markRead(id);
  }

  return (
    <Window
      title={t(isNote ? 'warning.noteTitle' : 'warning.title')}
      actions={<Button label={t('warning.acknowledge')} onPress={acknowledge} />}
    >
      <Text centred>{rule ? t(`common:rules.${rule}`) : t('warning.unnamedRule')}</Text>
      <Notice icon="message-square" message={note} />
      <Text variant="small" colour="hint" centred>
        {!isNote && `${t('warning.consequence')} `}
        {address && t('warning.appeal', { address })}
      </Text>
    </Window>
  );
}
