import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { ErrorText } from '../../components/error-text';
import { LinkButton } from '../../components/link-button';
import { MemberImage } from '../../components/member-image';
import { Row } from '../../components/row';
import { ErrorState, LoadingState } from '../../components/states';
import { Text } from '../../components/text';
import { Window } from '../../components/window';
import { useBecomeSampleMutation, useSamplesQuery } from '../../store/account/samples';
import { failureOf } from '../../store/server';

export function SamplePicker({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['welcome', 'common']);
  const {
    data: list,
    error,
    refetch,
  } = useSamplesQuery(undefined, { refetchOnMountOrArgChange: true });
  const [become, becoming] = useBecomeSampleMutation();
  const failure = failureOf(error);

  return (
    <Window
      title={t('samples.title')}
      onClose={onClose}
      actions={
        <>
          <ErrorText centred error={failureOf(becoming.error)} />
          <Button
            label={t('samples.create')}
            busy={becoming.isLoading}
            onPress={() => void become(null)}
          />
          <LinkButton label={t('common:cancel')} onPress={onClose} />
        </>
      }
    >
      <Text variant="small" centred colour="hint">
        {t('samples.intro')}
      </Text>
      {failure && <ErrorState failure={failure} onRetry={() => void refetch()} />}
      {!failure && !list && <LoadingState />}
      <View>
        {list?.samples.map(({ id, firstName, photoUrl }, index) => (
          <Row
            key={id}
            label={firstName}
            value={t('samples.badge')}
            left={<MemberImage path={photoUrl} label="" style={styles.avatar} />}
            divided={index > 0}
            disabled={becoming.isLoading}
            onPress={() => void become(id)}
          />
        ))}
      </View>
    </Window>
  );
}

const styles = StyleSheet.create({ avatar: { width: 40, height: 40, borderRadius: 20 } });
