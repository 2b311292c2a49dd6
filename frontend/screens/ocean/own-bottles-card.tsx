import type { OwnBottle } from '@bottle/protocol/ocean';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/card';
import { Text } from '../../components/text';
import { BottleSummary } from '../my-bottles/bottle-summary';
import { fateOf } from '../my-bottles/fate';
import { CardLink } from './card-link';

interface OwnBottlesCardProps {
  /** Newest first. */
  bottles: OwnBottle[];
  onPress: () => void;
}

/** Speaks of the bottles that are still out there, or else of the last one thrown. */
export function OwnBottlesCard({ bottles, onPress }: OwnBottlesCardProps): ReactElement | null {
  const { t } = useTranslation('ocean');
  const adrift = bottles.filter(({ state }) => state === 'drifting');
  const latest = adrift[0] ?? bottles[0];
  if (!latest) return null;

  const fate = fateOf(latest);
  const title =
    adrift.length > 1 || fate === 'drifting' || fate === 'anchored'
      ? t(`own.summary.${latest.anchored ? 'anchored' : 'drifting'}`, { count: adrift.length })
      : t(`own.summary.${fate}`);

  return (
    <Card onPress={onPress}>
      <CardLink title={title}>
        {adrift.length === 1 ? (
          <BottleSummary bottle={latest} />
        ) : (
          <Text variant="small" colour="hint">
            {t('own.summary.more')}
          </Text>
        )}
      </CardLink>
    </Card>
  );
}
