import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Paper } from '../../components/paper';
import { Text } from '../../components/text';
import { Window } from '../../components/window';
import { useAppSelector } from '../../store/hooks';
import { selectOwnBottles } from '../../store/ocean/queries';
import { selectQuota } from '../../store/session/me';

/** Tells a member who went on writing that a throw which seemed lost had left after all. */
export function EarlierTextWindow(props: {
  id: string;
  text: string;
  onClose: () => void;
}): ReactElement {
  const { id, text, onClose } = props;
  const { t } = useTranslation('ocean');
  const navigation = useNavigation();
  const advice = useAppSelector((state) => {
    if (selectOwnBottles(state)?.find((bottle) => bottle.id === id)?.refundable) return 'takeBack';
    return selectQuota(state)?.bottlesLeft === 0 ? 'nextMonth' : 'another';
  });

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
        {t(`earlier.${advice}`)}
      </Text>
    </Window>
  );
}
