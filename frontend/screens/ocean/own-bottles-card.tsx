import type { OwnBottle } from '@bottle/protocol/ocean';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/card';
import { Text } from '../../components/text';
import { Journey } from '../my-bottles/journey';
import { Lead } from './lead';

interface OwnBottlesCardProps {
  /** Newest first. */
  bottles: OwnBottle[];
  /** The title alone. */
  brief: boolean;
  onPress: () => void;
}

/** Speaks of the bottles that are still out there, or else of the last one thrown. */
export function OwnBottlesCard({
  bottles,
  brief,
  onPress,
}: OwnBottlesCardProps): ReactElement | null {
  const { t } = useTranslation('ocean');
  const adrift = bottles.filter(({ state }) => state === 'drifting');
  const latest = adrift[0] ?? bottles[0];
  if (!latest) return null;

  const title =
    latest.state === 'drifting'
      ? t(`own.summary.${latest.anchored ? 'anchored' : 'drifting'}`, { count: adrift.length })
      : t(`own.summary.${latest.state}`);

  return (
    <Card onPress={onPress}>
      <Lead title={title}>
        {!brief &&
          (adrift.length === 1 ? (
            <Journey bottle={latest} />
          ) : (
            <Text variant="small" colour="hint">
              {t('own.summary.more')}
            </Text>
          ))}
      </Lead>
    </Card>
  );
}
