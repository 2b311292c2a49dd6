import type { HeldBottle } from '@bottle/protocol/ocean';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { ErrorText } from '../../components/error-text';
import { Text } from '../../components/text';
import { useOpenBottleMutation, useReturnBottleMutation } from '../../store/ocean/mutations';
import { failureOf } from '../../store/server';
import { PINNED_TEXT_SCALE } from '../../theme/large-text';
import { Countdown } from './countdown';
import { FindsLeft } from './finds-left';

/** The two things to do with a held bottle. What came of either is read from `me.endedHold`. */
export const Choices = memo(function Choices({ bottle }: { bottle: HeldBottle }): ReactElement {
  const { t } = useTranslation('ocean');
  const [open, opening] = useOpenBottleMutation();
  const [throwBack, returning] = useReturnBottleMutation();
  const busy = opening.isLoading || returning.isLoading;
  const failure = busy ? null : failureOf(opening.error ?? returning.error);

  function choose(action: typeof open, other: typeof opening): void {
    if (busy) return;
    if (other.isError) other.reset();
    void action(bottle);
  }

  return (
    <>
      {failure && (
        <Card>
          <ErrorText centred error={failure} />
        </Card>
      )}
      <View>
        <FindsLeft />
        <Countdown
          until={bottle.heldUntil}
          colour="white"
          centred
          maxFontSizeMultiplier={PINNED_TEXT_SCALE}
        />
        <Text variant="caption" centred colour="white" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
          {t('found.costs')}
        </Text>
      </View>
      <Button
        label={t('found.open')}
        variant="white"
        busy={opening.isLoading}
        onPress={() => choose(open, returning)}
      />
      <Button
        label={t('found.throwBack')}
        variant="black"
        busy={returning.isLoading}
        onPress={() => choose(throwBack, opening)}
      />
    </>
  );
});
