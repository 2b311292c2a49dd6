import type { RetakeReason } from '@bottle/protocol/verification';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/button';
import { ErrorText } from '../../components/error-text';
import type { IconName } from '../../components/icon';
import { Notice } from '../../components/notice';
import { EmptyState, ErrorState, LoadingState } from '../../components/states';
import { useAnnouncement } from '../../components/use-announcement';
import { meApi } from '../../store/session/me';
import { failureOf } from '../../store/server';
import { useVerificationQuery } from '../../store/account/verification';
import { useTheme } from '../../theme/theme';
import { Page } from './page';
import { StartButton, type StartProps } from './start-button';

const POLL_MS = 2000;

const RETAKE_ICONS: Record<RetakeReason, IconName> = {
  no_face: 'user-x',
  two_faces: 'users',
  too_dark: 'sun',
  interrupted: 'refresh-cw',
};

export function Pending(): ReactElement {
  const { t } = useTranslation(['verification', 'common']);
  const { colours } = useTheme();
  // The socket brings the decision. Polling covers a member whose socket is down.
  const { error } = meApi.useMeQuery(undefined, { pollingInterval: POLL_MS });
  return (
    <Page actions={<ErrorText centred error={failureOf(error)} />}>
      <Result icon="shield" title={t('pending.title')} message={t('pending.message')}>
        <ActivityIndicator aria-label={t('common:loading')} size="large" color={colours.accent} />
      </Result>
    </Page>
  );
}

export function Retake({ reason, onStart }: StartProps & { reason: RetakeReason }): ReactElement {
  const { t } = useTranslation('verification');
  return (
    <Page actions={<StartButton label={t('retake.start')} onStart={onStart} />}>
      <Result
        icon={RETAKE_ICONS[reason]}
        title={t(`retake.${reason}.title`)}
        message={t(`retake.${reason}.message`)}
      >
        <Notice message={t('retake.free')} />
      </Result>
    </Page>
  );
}

export function Failed({ onStart }: StartProps): ReactElement {
  const { t } = useTranslation(['verification', 'common']);
  const { data, error, refetch } = useVerificationQuery();
  const failure = failureOf(error);

  if (!data) {
    return (
      <Page>
        {failure ? (
          <ErrorState failure={failure} onRetry={() => void refetch()} />
        ) : (
          <LoadingState />
        )}
      </Page>
    );
  }
  if (data.attemptsLeft === 0) {
    return (
      <Page actions={<ContactButton />}>
        <Result icon="x-circle" title={t('declined.title')} message={t('declined.message')} />
      </Page>
    );
  }
  return (
    <Page actions={<StartButton label={t('common:retry')} onStart={onStart} />}>
      <Result icon="alert-circle" title={t('failed.title')} message={t('failed.message')}>
        <Notice message={t('failed.left', { count: data.attemptsLeft })} />
      </Result>
    </Page>
  );
}

export function InReview(): ReactElement {
  const { t } = useTranslation('verification');
  return (
    <Page actions={<ContactButton />}>
      <Result icon="clock" title={t('review.title')} message={t('review.message')} />
    </Page>
  );
}

/** A result appears without a tap, so it is announced to screen readers. */
function Result(props: ComponentProps<typeof EmptyState>): ReactElement {
  useAnnouncement(props.title);
  return <EmptyState {...props} />;
}

function ContactButton(): ReactElement {
  const { t } = useTranslation('verification');
  const navigation = useNavigation();
  return (
    <Button
      variant="outline"
      label={t('contact')}
      onPress={() => navigation.navigate('Page', { page: 'contact' })}
    />
  );
}
