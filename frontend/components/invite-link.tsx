import { SCREEN_PATHS } from '@bottle/protocol/wire';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Share } from 'react-native';
import { serverUrl } from '../api/server-url';
import { useAppDispatch } from '../store/hooks';
import { toastShown } from '../store/toast';
import { LinkButton } from './link-button';

/** How a browser says that its share sheet was closed, or is open already. */
const DISMISSED = ['AbortError', 'InvalidStateError'];

/** Shares the app's plain address, which says nothing about who sent it. */
export function useInvitation(): { label: string; onPress: () => void } {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();

  async function invite(): Promise<void> {
    const url = serverUrl(SCREEN_PATHS.ocean);
    const message = t('invite.message');
    try {
      // Android shares only the message.
      await Share.share(
        Platform.OS === 'android' ? { message: `${message} ${url}` } : { message, url },
      );
    } catch (error) {
      if (DISMISSED.includes((error as Error).name)) return;
      // Many desktop and in-app browsers have no share sheet.
      const copied = await setStringAsync(url);
      dispatch(toastShown(copied ? t('invite.copied') : `${t('invite.address')} ${url}`));
    }
  }

  return { label: t('invite.label'), onPress: () => void invite() };
}

export function InviteLink({ centred }: { centred?: boolean }): ReactElement {
  return <LinkButton {...useInvitation()} centred={centred} />;
}
