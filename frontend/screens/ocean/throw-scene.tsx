import { Portal } from '@gorhom/portal';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Paper } from '../../components/paper';
import { Scene } from '../../sea/scenes/scene';
import type { Frame } from '../../sea/scenes/script';
import { throwScript } from '../../sea/scenes/scripts';
import type { Size } from '../../sea/seascape';
import { useSeascape } from '../../sea/use-seascape';
import { COLUMN_WIDTH, SPACE } from '../../theme/measures';

interface ThrowSceneProps {
  text: string;
  /** Where the paper lay in the sheet. Null when the throw was confirmed after the sheet had closed. */
  from: Frame | null;
  onDone: () => void;
}

export function ThrowScene({ text, from, onDone }: ThrowSceneProps): ReactElement {
  const scape = useSeascape('ocean');
  const script = useMemo(() => throwScript(scape, from ?? centredIn(scape)), [scape, from]);
  const paper = useMemo(() => <Paper text={text} style={styles.paper} />, [text]);

  // The portal's host draws a list, so without a key the scene would restart as the sheet goes.
  return (
    <Portal>
      <Scene key="scene" script={script} paper={paper} onDone={onDone} />
    </Portal>
  );
}

function centredIn(window: Size): Frame {
  const width = Math.min(window.width, COLUMN_WIDTH) - 2 * SPACE.gutter;
  return { x: (window.width - width) / 2, y: window.height / 2, width, height: window.height / 4 };
}

const styles = StyleSheet.create({ paper: { flex: 1, overflow: 'hidden' } });
