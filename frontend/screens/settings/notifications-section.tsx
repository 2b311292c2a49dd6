import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorText } from '../../components/error-text';
import { LinkButton } from '../../components/link-button';
import { Row } from '../../components/row';
import { Text } from '../../components/text';
import { Toggle } from '../../components/toggle';
import { localPush } from '../../push/local-push';
import { pushFor } from '../../push/push';
import { useAppSelector } from '../../store/hooks';
import { selectConfig } from '../../store/session/me';
import { failureOf } from '../../store/server';
import {
  usePreferencesQuery,
  useSwitchMailMutation,
  useSwitchPushMutation,
} from '../../store/account/settings';
import { Section } from './section';

export function NotificationsSection(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const mode = useAppSelector((state) => selectConfig(state)?.mode);
  const hasPush = pushFor(mode) !== null;
  const { data: preferences, error, refetch } = usePreferencesQuery();
  const [switchPush, pushing] = useSwitchPushMutation();
  const [switchMail, mailing] = useSwitchMailMutation();

  // A mail's unsubscribe page can change these too.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  const isStuck = !preferences && error !== undefined;

  return (
    <Section
      title={t('sections.notifications')}
      below={
        <>
          <ErrorText error={failureOf(isStuck ? error : (pushing.error ?? mailing.error))} />
          <ErrorText error={pushing.data === 'refused' ? t('push.refused') : null} />
          {isStuck && <LinkButton label={t('common:retry')} onPress={() => void refetch()} />}
          <Text variant="small" colour="hint">
            {t('notices')}
          </Text>
        </>
      }
    >
      <Toggle
        icon="bell"
        label={t('push.label')}
        detail={t(hasPush ? 'push.detail' : 'push.unavailable')}
        value={preferences?.push ?? false}
        disabled={!preferences || !hasPush}
        onChange={(wanted) => void switchPush({ mode, wanted })}
      />
      {mode === 'local' && preferences?.push && (
        <Row
          divided
          icon="send"
          label={t('push.test')}
          right={null}
          onPress={() => localPush.fire({ body: t('push.testMessage') })}
        />
      )}
      <Toggle
        divided
        icon="mail"
        label={t('mail.label')}
        detail={t('mail.detail')}
        value={preferences?.mail ?? false}
        disabled={!preferences}
        onChange={(wanted) => void switchMail(wanted)}
      />
    </Section>
  );
}
