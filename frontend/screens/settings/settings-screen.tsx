import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { ConfirmWindow } from '../../components/confirm-window';
import type { IconName } from '../../components/icon';
import { useInvitation } from '../../components/invite-link';
import { Row } from '../../components/row';
import { Screen } from '../../components/screen';
import { TopBar } from '../../components/top-bar';
import type { PageName } from '../../routes/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectMe } from '../../store/session/me';
import { signOut } from '../../store/session/slice';
import { HowItWorksRow } from '../ocean/how-it-works';
import { SkippedLanguagesRow } from '../ocean/skipped-languages';
import { DataSection } from './data-section';
import { LanguageRow } from './language-row';
import { NotificationsSection } from './notifications-section';
import { Section } from './section';

const PAGES: [PageName, IconName][] = [
  ['rules', 'book-open'],
  ['privacy', 'lock'],
  ['safety', 'life-buoy'],
  ['terms', 'file-text'],
  ['contact', 'at-sign'],
];

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'account', 'common', 'pages']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const me = useAppSelector(selectMe);
  const invitation = useInvitation();
  const [leaving, setLeaving] = useState(false);

  return (
    <Screen header={<TopBar title={t('common:tabs.Settings')} />}>
      <Section title={t('sections.account')}>
        <Row
          icon="user"
          label={t('profile.label')}
          detail={t('profile.detail')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <Row
          divided
          icon="key"
          label={t('account:title')}
          detail={t('account:detail')}
          onPress={() => navigation.navigate('Account')}
        />
        <Row
          divided
          icon="shield"
          label={t('trust.title')}
          value={me?.trustScore.toString()}
          onPress={() => navigation.navigate('Trust')}
        />
        <Row
          divided
          icon="star"
          label={t('plan.label')}
          value={t(me?.isPremium ? 'plan.premium' : 'plan.free')}
          onPress={() => navigation.navigate('Premium')}
        />
        <LanguageRow />
        <SkippedLanguagesRow />
      </Section>

      <NotificationsSection />

      <Section title={t('sections.about')}>
        <Row {...invitation} icon="user-plus" right={null} />
        <HowItWorksRow divided />
        {PAGES.map(([page, icon]) => (
          <Row
            key={page}
            divided
            icon={icon}
            label={t(`pages:${page}.title`)}
            onPress={() => navigation.navigate('Page', { page })}
          />
        ))}
        <Row
          divided
          icon="code"
          label={t('licences.title')}
          onPress={() => navigation.navigate('Licences')}
        />
      </Section>

      <DataSection />

      <Button label={t('common:signOut')} variant="outline" onPress={() => setLeaving(true)} />
      {leaving && (
        <ConfirmWindow
          title={t('signOut.title')}
          message={t('signOut.message')}
          confirmLabel={t('common:signOut')}
          onConfirm={() => void dispatch(signOut())}
          onClose={() => setLeaving(false)}
        />
      )}
    </Screen>
  );
}
