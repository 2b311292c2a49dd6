import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Text } from '../../components/text';
import { Window } from '../../components/window';

/** A page can't open the browser's settings, so it says where they are. */
export function SettingsButton(): ReactElement {
  const { t } = useTranslation(['verification', 'common']);
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);

  return (
    <>
      <Button label={t('denied.settings')} onPress={() => setOpen(true)} />
      {open && (
        <Window
          title={t('denied.browserTitle')}
          onClose={close}
          actions={<Button label={t('common:close')} onPress={close} />}
        >
          <Text centred>{t('denied.browser')}</Text>
        </Window>
      )}
    </>
  );
}
