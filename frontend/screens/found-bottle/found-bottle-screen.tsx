import type { HeldBottle } from '@bottle/protocol/ocean';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isUnreachable } from '../../api/failure';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { ErrorText } from '../../components/error-text';
import { IconButton } from '../../components/icon-button';
import { ReportWindow } from '../../components/report-window';
import { Screen } from '../../components/screen';
import { TopBar } from '../../components/top-bar';
import type { ScreenProps } from '../../routes/routes';
import { Scene } from '../../sea/scenes/scene';
import type { Frame } from '../../sea/scenes/script';
import { findScript, tossScript } from '../../sea/scenes/scripts';
import { Sea } from '../../sea/sea';
import { useInView } from '../../sea/use-in-view';
import { useSeascape } from '../../sea/use-seascape';
import { Veil } from '../../sea/veil';
import { useAppDispatch, useAppSelector, useRequest } from '../../store/hooks';
import { mePatched, selectMe } from '../../store/me';
import { arrivalShown } from '../../store/ocean';
import { openBottle, returnBottle } from '../../store/ocean-requests';
import { toastShown } from '../../store/toast';
import { PINNED_TEXT_SCALE } from '../../theme/large-text';
import { SPACE } from '../../theme/measures';
import { BottleText } from './bottle-text';
import { Countdown } from './countdown';
import { HoldEnded } from './hold-ended';
import { ReadingTable } from './reading-table';
import { useHoldEnding } from './use-hold-ending';

type Navigation = ScreenProps<'FoundBottle'>['navigation'];

export function FoundBottleScreen({ navigation }: ScreenProps<'FoundBottle'>): ReactElement | null {
  // The screen outlives the hold, to play the toss or to say what happened.
  const [bottle] = useState(useAppSelector((state) => selectMe(state)?.heldBottle));

  // The browser's Forward button can lead here with nothing in hand.
  useEffect(() => {
    if (!bottle) navigation.popTo('Tabs', { screen: 'Ocean' });
  }, [bottle, navigation]);

  return bottle ? <Reading bottle={bottle} navigation={navigation} /> : null;
}

function Reading({
  bottle,
  navigation,
}: {
  bottle: HeldBottle;
  navigation: Navigation;
}): ReactElement {
  const { t } = useTranslation('ocean');
  const dispatch = useAppDispatch();
  const scape = useSeascape('reading');
  const inView = useInView();
  const arriving = useAppSelector(({ ocean }) => ocean.arriving === bottle.id);
  const conversationId = useAppSelector((state) => selectMe(state)?.activeConversationId);
  const opening = useRequest(openBottle);
  const returning = useRequest(returnBottle);
  const [tossing, setTossing] = useState(false);
  const [reporting, setReporting] = useState(false);
  const [frame, setFrame] = useState<Frame | null>(null);

  const failure = opening.failure ?? returning.failure;
  const ending = useHoldEnding(bottle, failure);
  const busy = opening.busy || returning.busy;
  const inScene = arriving || tossing;
  // A conversation that turns up after an unanswered "Open and reply" is that very answer.
  const opened =
    opening.value ?? (opening.failure && isUnreachable(opening.failure) ? conversationId : null);

  useEffect(() => {
    if (opened) navigation.replace('Conversation', { conversationId: opened });
  }, [opened, navigation]);

  const letter = useMemo(() => <BottleText text={bottle.text} />, [bottle.text]);
  const script = useMemo(
    () => frame && (tossing ? tossScript : findScript)(scape, frame),
    [tossing, scape, frame],
  );

  const backToOcean = () => navigation.popTo('Tabs', { screen: 'Ocean' });

  function open(): void {
    if (busy || tossing) return;
    returning.clearFailure();
    void opening.run(bottle.id);
  }

  async function throwBack(): Promise<void> {
    if (busy || tossing) return;
    opening.clearFailure();
    setTossing((await returning.run(bottle.id)).ok);
  }

  function finishScene(): void {
    dispatch(arrivalShown());
    if (!tossing) return;
    dispatch(toastShown(t('found.thrownBack')));
    backToOcean();
  }

  const sea = <Sea variant="reading" resting={!inView} />;

  if (ending && !(busy || tossing || reporting || opened)) {
    const leave = () =>
      conversationId ? navigation.replace('Conversation', { conversationId }) : backToOcean();
    return <HoldEnded ending={ending} backdrop={sea} onLeave={leave} />;
  }

  return (
    <View style={styles.fill}>
      <Screen
        scrolls={false}
        backdrop={sea}
        header={
          <TopBar
            title={t('found.title')}
            onBack={backToOcean}
            right={
              <IconButton
                icon="flag"
                label={t('found.report')}
                onPress={() => setReporting(true)}
              />
            }
          />
        }
        footer={
          <Veil hidden={inScene} style={styles.choices}>
            {failure && (
              <Card>
                <ErrorText centred error={failure} />
              </Card>
            )}
            <Countdown
              until={bottle.heldUntil}
              colour="white"
              centred
              maxFontSizeMultiplier={PINNED_TEXT_SCALE}
            />
            <Button label={t('found.open')} variant="white" busy={opening.busy} onPress={open} />
            <Button
              label={t('found.throwBack')}
              variant="black"
              busy={returning.busy}
              onPress={() => void throwBack()}
            />
          </Veil>
        }
      >
        <ReadingTable scape={scape} letter={letter} inScene={inScene} onPlaced={setFrame} />
      </Screen>
      {inScene && script && (
        <Scene key={String(tossing)} script={script} letter={letter} onDone={finishScene} />
      )}
      {reporting && (
        <ReportWindow
          target={{ bottleId: bottle.id }}
          onClose={() => setReporting(false)}
          onReported={() => {
            backToOcean();
            dispatch(mePatched({ heldBottle: null }));
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, choices: { gap: SPACE.m } });
