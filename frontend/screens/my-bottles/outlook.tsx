import { DRIFT_DAYS, MESSAGES_TO_TAKE, TRUST } from '@bottle/protocol/limits';
import type { OwnBottle } from '@bottle/protocol/ocean';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/text';
import { useAppSelector } from '../../store/hooks';
import { selectMe } from '../../store/session/me';
import { fateOf } from './fate';

/** One line on what will become of a bottle that is still in play. */
export function Outlook({
  bottle,
  taken,
}: {
  bottle: OwnBottle;
  taken: boolean;
}): ReactElement | null {
  const { t } = useTranslation('ocean');
  const talking = useAppSelector((state) => Boolean(selectMe(state)?.activeConversationId));

  function outlook(): string | null {
    switch (fateOf(bottle)) {
      case 'anchored':
        return talking
          ? t('own.outlook.talk', { days: DRIFT_DAYS })
          : t('own.outlook.trust', { score: TRUST.hiddenBelow, days: DRIFT_DAYS });
      case 'talking':
        if (taken || bottle.keptOut) return t(taken ? 'own.outlook.taken' : 'own.outlook.keptOut');
        return t('own.outlook.secondChance', { messages: MESSAGES_TO_TAKE });
      case 'drifting':
      case 'again':
        return t('own.outlook.secondChance', { messages: MESSAGES_TO_TAKE });
      default:
        return null;
    }
  }

  const text = outlook();
  return text ? <Text variant="small">{text}</Text> : null;
}
