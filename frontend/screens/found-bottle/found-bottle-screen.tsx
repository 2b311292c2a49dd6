import type { HeldBottle } from '@bottle/protocol/ocean';
import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/icon-button';
import { ReportWindow } from '../../components/report-window';
import { Screen } from '../../components/screen';
import { TopBar } from '../../components/top-bar';
import type { ScreenProps } from '../../routes/routes';
import { Fade } from '../../sea/fade';
import { Scene } from '../../sea/scenes/scene';
import type { Frame } from '../../sea/scenes/script';
import { findScript, throwBackScript } from '../../sea/scenes/scripts';
import { Sea } from '../../sea/sea';
import { useInView } from '../../sea/use-in-view';
import { useSeascape } from '../../sea/use-seascape';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { mePatched, selectMe } from '../../store/session/me';
import { arrivalShown, endingShown } from '../../store/ocean/slice';
import { SPACE } from '../../theme/measures';
import { BottleText } from './bottle-text';
import { Choices } from './choices';
import { HoldEnded } from './hold-ended';
import { OpenedBottle } from './opened-bottle';
import { useHoldOutcome } from './use-hold-outcome';

export function FoundBottleScreen({ navigation }: ScreenProps<'FoundBottle'>): ReactElement | null {
  // The screen outlives the hold, to play the throw back or to say what happened.
  const [bottle] = useState(
    useAppSelector(
      (state) => selectMe(state)?.heldBottle,
      () => true,
    ),
  );

  // The browser's Forward button can lead here with nothing in hand.
  useEffect(() => {
    if (!bottle) navigation.popTo('Tabs', { screen: 'Ocean' });
  }, [bottle, navigation]);

  return bottle ? <Reading bottle={bottle} navigation={navigation} /> : null;
}

interface ReadingProps {
  bottle: HeldBottle;
  navigation: ScreenProps<'FoundBottle'>['navigation'];
}

function Reading({ bottle, navigation }: ReadingProps): ReactElement {
  const { t } = useTranslation('ocean');
  const dispatch = useAppDispatch();
  const scape = useSeascape('reading');
  const inView = useInView();
  const outcome = useHoldOutcome(bottle);
  const arriving = useAppSelector(({ ocean }) => ocean.arriving === bottle.id);
  const conversationId = useAppSelector((state) => selectMe(state)?.activeConversationId);
  const foundAt = useAppSelector((state) => selectMe(state)?.endedHold?.foundAt);
  const [reporting, setReporting] = useState(false);
  const [frame, setFrame] = useState<Frame | null>(null);

  const returned = outcome === 'returned';
  const inScene = arriving || returned;
  const backToOcean = useCallback(
    () => navigation.popTo('Tabs', { screen: 'Ocean' }),
    [navigation],
  );

  useEffect(() => {
    if (reporting || (outcome !== 'opened' && outcome !== 'over')) return;
    if (outcome === 'opened' && conversationId)
      navigation.replace('Conversation', { conversationId });
    else backToOcean();
  }, [outcome, conversationId, reporting, navigation, backToOcean]);

  const paper = useMemo(() => <BottleText bottle={bottle} />, [bottle]);
  const script = useMemo(
    () => frame && (returned ? throwBackScript : findScript)(scape, frame),
    [returned, scape, frame],
  );

  function finishScene(): void {
    dispatch(arrivalShown());
    if (returned) backToOcean();
  }

  function leaveEnded(): void {
    if (foundAt) dispatch(endingShown(foundAt));
    if (outcome === 'busy' && conversationId)
      navigation.replace('Conversation', { conversationId });
    else backToOcean();
  }

  const sea = <Sea variant="reading" resting={!inView} />;
  const report = () => setReporting(true);

  return (
    <View style={styles.fill}>
      {outcome === 'held' || outcome === 'opened' || outcome === 'over' || returned ? (
        <>
          <Screen
            scrolls={false}
            backdrop={sea}
            header={
              <TopBar
                title={t(bottle.seenBefore ? 'found.seenBefore' : 'found.title')}
                subtitle={bottle.seenBefore ? t('found.nothingElse') : undefined}
                colour="text"
                onBack={backToOcean}
                right={<IconButton icon="flag" label={t('found.report')} onPress={report} />}
              />
            }
            footer={
              <Fade hidden={inScene} style={styles.choices}>
                <Choices bottle={bottle} />
              </Fade>
            }
          >
            <OpenedBottle scape={scape} paper={paper} inScene={inScene} onPlaced={setFrame} />
          </Screen>
          {inScene && script && (
            <Scene key={String(returned)} script={script} paper={paper} onDone={finishScene} />
          )}
        </>
      ) : (
        <HoldEnded ending={outcome} backdrop={sea} onReport={report} onLeave={leaveEnded} />
      )}
      {reporting && (
        <ReportWindow
          target={{ bottleId: bottle.id }}
          onClose={() => setReporting(false)}
          onReported={() => {
            leaveEnded();
            dispatch(mePatched({ heldBottle: null }));
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, choices: { gap: SPACE.m } });
