import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { LinkButton } from '../../components/link-button';
import { Row } from '../../components/row';
import { Screen } from '../../components/screen';
import { EmptyState } from '../../components/states';
import { Text } from '../../components/text';
import type { ScreenProps } from '../../routes/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { signOut } from '../../store/session/slice';
import { SPACE } from '../../theme/measures';
import { DataSection } from '../settings/data-section';
import { Section } from '../settings/section';
import { WriteTo } from '../settings/write-to';

export function SanctionScreen({ navigation }: ScreenProps<'Sanction'>): ReactElement | null {
  const { t } = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const sanction = useAppSelector((state) => state.session.sanction);
  if (!sanction) return null;

  const { status, reason, note, automatic, appealTo } = sanction;
  const decider = t(automatic ? 'sanction.automatic' : 'sanction.byModerator');
  return (
    <Screen>
      <EmptyState
        icon={status === 'banned' ? 'slash' : 'pause-circle'}
        title={t(`sanction.${status}`)}
        message={`${t(`sanction.reasons.${reason}`)} ${decider}`}
      />
      {note && (
        <Section title={t('sanction.note')}>
          <Row label={note} />
        </Section>
      )}
      <View style={styles.appeal}>
        <Text role="heading" aria-level={2} variant="small" bold colour="hint">
          {t('sanction.appeal')}
        </Text>
        <Text variant="small">{t('sanction.appealHow')}</Text>
        <WriteTo address={appealTo} />
      </View>
      <DataSection />
      <View>
        <Button
          label={t('common:signOut')}
          variant="outline"
          onPress={() => void dispatch(signOut())}
        />
        <LinkButton
          label={t('sanction.rules')}
          onPress={() => navigation.navigate('Page', { page: 'rules' })}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ appeal: { gap: SPACE.s } });
