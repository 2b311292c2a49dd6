import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Paper } from '../../components/paper';
import { Text } from '../../components/text';
import { Window } from '../../components/window';

/** Tells a member who went on writing that a throw which seemed lost had left after all. */
export function EarlierTextWindow(props: { text: string; onClose: () => void }): ReactElement {
  const { text, onClose } = props;
  const { t } = useTranslation('ocean');
  const navigation = useNavigation();

  function showBottles(): void {
    onClose();
    navigation.navigate('MyBottles');
  }

  return (
    <Window
      title={t('earlier.title')}
      onClose={onClose}
      actions={
        <>
          <Button label={t('own.confirm.cancel')} onPress={onClose} />
          <Button label={t('own.summary.more')} variant="outline" onPress={showBottles} />
        </>
      }
    >
      <Paper text={text} />
      <Text variant="small" colour="hint" centred>
        {t('earlier.message')}
      </Text>
    </Window>
  );
}
