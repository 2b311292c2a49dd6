import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorText } from '../../components/error-text';
import { LinkButton } from '../../components/link-button';
import { Row } from '../../components/row';
import { Toggle } from '../../components/toggle';
import { localPush } from '../../push/local-push';
import { useAppSelector, useRequest } from '../../store/hooks';
import { selectIsLocal } from '../../store/me';
import {
  loadPreferences,
  selectPreferences,
  selectPush,
  switchMail,
  switchPush,
} from '../../store/settings';
import { Section } from './section';

export function NotificationsSection(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const preferences = useAppSelector(selectPreferences);
  const hasPush = useAppSelector(selectPush) !== null;
  const isLocal = useAppSelector(selectIsLocal);
  const { run: load, failure: loadFailure } = useRequest(loadPreferences);
  const pushing = useRequest(switchPush);
  const mailing = useRequest(switchMail);

  // The link in a mail changes these too.
  useFocusEffect(useCallback(() => void load(), [load]));

  const isStuck = !preferences && loadFailure !== null;
  const refusal = pushing.value === 'refused' && !pushing.busy ? t('push.refused') : null;

  return (
    <Section
      title={t('sections.notifications')}
      below={
        <>
          <ErrorText error={isStuck ? loadFailure : (pushing.failure ?? mailing.failure)} />
          <ErrorText error={refusal} />
          {isStuck && <LinkButton label={t('common:retry')} onPress={() => void load()} />}
        </>
      }
    >
      <Toggle
        icon="bell"
        label={t('push.label')}
        detail={t(hasPush ? 'push.detail' : 'push.unavailable')}
        value={preferences?.push ?? false}
        disabled={!preferences || !hasPush}
        onChange={(wanted) => void pushing.run(wanted)}
      />
      {isLocal && preferences?.push && (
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
        onChange={(wanted) => void mailing.run(wanted)}
      />
    </Section>
  );
}
