import { SCREEN_PATHS } from '@bottle/protocol/wire';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { serverUrl } from '../api/server-url';
import { shareLink } from '../browser/share-link';
import { useAppDispatch } from '../store/hooks';
import { toastShown } from '../store/toast';
import { Button } from './button';
import { LinkButton } from './link-button';
import { Row } from './row';
import { Text } from './text';
import { Window } from './window';

interface InviteProps {
  /** Draws the control that starts the invitation. */
  children: (control: { label: string; onPress: () => void }) => ReactElement;
}

export function InviteLink({ centred }: { centred?: boolean }): ReactElement {
  return <Invite>{(control) => <LinkButton {...control} centred={centred} />}</Invite>;
}

export function InviteRow(): ReactElement {
  return <Invite>{(control) => <Row {...control} icon="user-plus" right={null} />}</Invite>;
}

/** Shares the app's plain address, which says nothing about who sent it. */
function Invite({ children }: InviteProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const [spelledOut, setSpelledOut] = useState(false);
  const close = (): void => setSpelledOut(false);
  const address = serverUrl(SCREEN_PATHS.ocean);

  async function invite(): Promise<void> {
    const outcome = await shareLink(address, t('invite.message'));
    if (outcome === 'copied') dispatch(toastShown(t('invite.copied')));
    if (outcome === 'failed') setSpelledOut(true);
  }

  return (
    <>
      {children({ label: t('invite.label'), onPress: () => void invite() })}
      {spelledOut && (
        <Window
          title={t('invite.label')}
          onClose={close}
          actions={<Button label={t('common:close')} onPress={close} />}
        >
          <Text centred>{t('invite.address')}</Text>
          <Text selectable bold centred>
            {address}
          </Text>
        </Window>
      )}
    </>
  );
}
