import type { Licence } from '@bottle/protocol/wire';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { Button } from '../../components/button';
import { Column } from '../../components/column';
import { Row } from '../../components/row';
import { Screen } from '../../components/screen';
import { ErrorState, LoadingState } from '../../components/states';
import { Text } from '../../components/text';
import { TopBar } from '../../components/top-bar';
import { Window } from '../../components/window';
import type { ScreenProps } from '../../routes/routes';
import { useLicencesQuery } from '../../store/account/settings';
import { failureOf } from '../../store/server';
import { SPACE } from '../../theme/measures';

const KINDS = ['data', 'libraries'] as const;

export function LicencesScreen({ navigation }: ScreenProps<'Licences'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { data: licences, error, refetch } = useLicencesQuery();
  const [open, setOpen] = useState<Licence | null>(null);
  const close = (): void => setOpen(null);
  const failure = failureOf(error);

  return (
    <Screen
      scrolls={!licences}
      header={<TopBar title={t('licences.title')} onBack={navigation.goBack} />}
    >
      {licences ? (
        <SectionList
          sections={KINDS.map((kind) => ({ key: kind, kind, data: licences[kind] }))}
          keyExtractor={({ name }) => name}
          stickySectionHeadersEnabled={false}
          renderSectionHeader={({ section }) => (
            <Column style={styles.heading}>
              <Text role="heading" aria-level={2} bold>
                {t(`licences.${section.kind}`)}
              </Text>
            </Column>
          )}
          renderItem={({ item }) => (
            <Column>
              <Row divided label={item.name} detail={item.licence} onPress={() => setOpen(item)} />
            </Column>
          )}
        />
      ) : failure ? (
        <ErrorState failure={failure} onRetry={() => void refetch()} />
      ) : (
        <LoadingState />
      )}
      {open && (
        <Window
          title={open.name}
          onClose={close}
          actions={<Button label={t('common:close')} onPress={close} />}
        >
          <Text selectable variant="small">
            {open.text}
          </Text>
        </Window>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: SPACE.l } });
