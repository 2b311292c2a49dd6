import { TRUST } from '@bottle/protocol/limits';
import type { TrustEntry } from '@bottle/protocol/trust';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LinkButton } from '../../components/link-button';
import { Row } from '../../components/row';
import { Screen } from '../../components/screen';
import { ErrorState, LoadingState } from '../../components/states';
import { Text } from '../../components/text';
import { TopBar } from '../../components/top-bar';
import type { ScreenProps } from '../../routes/routes';
import { failureOf } from '../../store/server';
import { useTrustQuery } from '../../store/account/settings';
import { FORCED_OUTLINE, SPACE } from '../../theme/measures';
import { themedStyles } from '../../theme/theme';
import { Section } from './section';

const CAUSES = [
  ['clean_week', TRUST.cleanWeek],
  ['rejection', TRUST.rejection],
  ['confirmed_flag', TRUST.rejection],
  ['confirmed_report', TRUST.confirmedReport],
  ['bad_faith_report', TRUST.badFaithReport],
] as const;

export function TrustScreen({ navigation }: ScreenProps<'Trust'>): ReactElement {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const {
    data: record,
    error,
    refetch,
  } = useTrustQuery(undefined, { refetchOnMountOrArgChange: true });
  const failure = failureOf(error);

  const header = <TopBar title={t('trust.title')} onBack={navigation.goBack} />;
  if (!record) {
    return (
      <Screen header={header}>
        {failure ? (
          <ErrorState failure={failure} onRetry={() => void refetch()} />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }

  const { score, changes } = record;
  const isHidden = score < TRUST.hiddenBelow;
  return (
    <Screen header={header}>
      <View style={styles.summary}>
        <Text variant="headline" centred>
          {t('trust.score', { score, max: TRUST.max })}
        </Text>
        <View style={styles.track}>
          <View
            style={[
              styles.fill,
              isHidden && styles.low,
              { width: `${(100 * score) / TRUST.max}%` },
            ]}
          />
        </View>
        <Text bold centred colour={isHidden ? 'danger' : 'text'}>
          {t(isHidden ? 'trust.hidden' : 'trust.visible')}
        </Text>
        <Text variant="small" centred colour="hint">
          {t('trust.explanation', TRUST)}
        </Text>
      </View>

      <Section title={t('trust.recent')}>
        {changes.length === 0 && <Row label={t('trust.noChange')} />}
        {changes.map((change, index) => (
          <Change key={index} change={change} divided={index > 0} />
        ))}
      </Section>

      <Section title={t('trust.causes')}>
        {CAUSES.map(([cause, delta], index) => (
          <Row
            key={cause}
            divided={index > 0}
            label={t(`trust.reasons.${cause}`)}
            detail={t(`trust.details.${cause}`)}
            right={<Points delta={delta} />}
          />
        ))}
      </Section>
      <LinkButton
        label={t('sanction.rules')}
        onPress={() => navigation.navigate('Page', { page: 'rules' })}
      />
    </Screen>
  );
}

function Change({ change, divided }: { change: TrustEntry; divided: boolean }): ReactElement {
  const { t } = useTranslation('settings');
  const { reason, text, delta, createdAt } = change;
  const date = t('trust.date', { date: new Date(createdAt) });
  const quoted = text && t(`trust.texts.${text.source}`, { excerpt: text.excerpt });
  return (
    <Row
      divided={divided}
      label={t(`trust.reasons.${reason}`)}
      detail={quoted ? `${quoted}\n${date}` : date}
      right={<Points delta={delta} />}
    />
  );
}

function Points({ delta }: { delta: number }): ReactElement {
  return (
    <Text bold colour={delta < 0 ? 'danger' : 'success'}>
      {`${delta < 0 ? '−' : '+'}${Math.abs(delta)}`}
    </Text>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  summary: { gap: SPACE.m, paddingBottom: SPACE.s },
  track: { ...FORCED_OUTLINE, height: 12, borderRadius: 6, backgroundColor: colours.field },
  fill: {
    ...FORCED_OUTLINE,
    borderTopWidth: 9,
    flex: 1,
    borderRadius: 5,
    backgroundColor: colours.accent,
  },
  low: { backgroundColor: colours.danger },
}));
