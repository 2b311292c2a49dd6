import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { HelpLines } from '../../components/help-lines';
import { Window } from '../../components/window';

/** A window, since anything inside the form might be scrolled out of view. */
export function HelpWindow({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  return (
    <Window
      title={t('help')}
      onClose={onClose}
      actions={<Button variant="outline" label={t('common:close')} onPress={onClose} />}
    >
      <HelpLines />
    </Window>
  );
}
