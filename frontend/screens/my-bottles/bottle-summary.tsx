import type { OwnBottle } from '@bottle/protocol/ocean';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/text';
import { useDaysLeft } from '../../components/time-left';

/** One line on how a bottle has fared, such as "Found twice · 23 days left". */
export function BottleSummary({ bottle }: { bottle: OwnBottle }): ReactElement {
  const { t } = useTranslation('ocean');
  const daysLeft = useDaysLeft(bottle.expiresAt);
  const adrift = bottle.state === 'drifting';

  const finds =
    [t(adrift ? 'own.notFoundYet' : 'own.neverFound'), t('own.foundOnce'), t('own.foundTwice')][
      bottle.timesFound
    ] ?? t('own.foundOften', { times: bottle.timesFound });

  return (
    <Text variant="small" colour="hint">
      {adrift ? `${finds} · ${t('own.daysLeft', { count: daysLeft })}` : finds}
    </Text>
  );
}
