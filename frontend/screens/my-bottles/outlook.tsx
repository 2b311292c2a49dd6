import { DRIFT_DAYS, TRUST } from '@bottle/protocol/limits';
import type { OwnBottle } from '@bottle/protocol/ocean';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/text';
import { useAppSelector } from '../../store/hooks';
import { selectConfig } from '../../store/session/me';
import { fateOf } from './fate';

/** One line on what will become of a bottle that is still in play, or on why a moderator removed it. */
export function Outlook({
  bottle,
  isOver,
}: {
  bottle: OwnBottle;
  isOver: boolean;
}): ReactElement | null {
  const { t } = useTranslation(['ocean', 'common']);
  const address = useAppSelector((state) => selectConfig(state)?.contactEmail);
  const { state, waitsFor, removedFor, spent, keptOut } = bottle;
  const figures = { days: DRIFT_DAYS, score: TRUST.hiddenBelow };

  function outlook(): string | null {
    if (removedFor) {
      const why =
        removedFor === 'other' ? t('own.outlook.brokeRules') : t(`common:rules.${removedFor}`);
      return address ? `${why} ${t('own.outlook.appeal', { address })}` : why;
    }
    if (state === 'drifting') return t(`own.outlook.${waitsFor ?? 'secondChance'}`, figures);
    if (fateOf(bottle) !== 'talking') return null;
    if (spent || keptOut) return t(spent ? 'own.outlook.spent' : 'own.outlook.keptOut');
    return t(isOver ? 'own.outlook.over' : 'own.outlook.secondChance', figures);
  }

  const text = outlook();
  return text ? (
    <Text variant="small" selectable>
      {text}
    </Text>
  ) : null;
}
