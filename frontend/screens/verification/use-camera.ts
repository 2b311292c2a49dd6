import { FRAME_SIDE } from '@bottle/protocol/picture-sizes';
import type { CameraView } from 'expo-camera';
import { useState, type RefObject } from 'react';
import { shrink } from '../../pictures/shrink';
import { isSideways } from '../../pictures/sideways';
import { useTemporaryFiles } from '../../pictures/use-temporary-files';

type CameraState = 'starting' | 'ready' | 'shooting' | 'sideways' | 'failed';

interface Camera {
  state: CameraState;
  /** The view's key. expo-camera opens the device only as its view mounts. */
  restarts: number;
  onReady: () => void;
  onError: () => void;
  restart: () => void;
  /** The frame's address, or null when `state` says why there is none. */
  shoot: () => Promise<string | null>;
}

export function useCamera(view: RefObject<CameraView | null>): Camera {
  const [state, setState] = useState<CameraState>('starting');
  const [restarts, setRestarts] = useState(0);
  const discardLater = useTemporaryFiles();

  return {
    state,
    restarts,
    // On the web, expo-camera reports that it is ready even after failing to start.
    onReady: () => setState((before) => (before === 'starting' ? 'ready' : before)),
    onError: () => setState('failed'),
    restart() {
      setState('starting');
      setRestarts(restarts + 1);
    },
    async shoot() {
      if (!view.current) return null;
      setState('shooting');
      try {
        const shot = await view.current.takePictureAsync({ shutterSound: false });
        discardLater(shot.uri);
        if (isSideways(shot)) {
          setState('sideways');
          return null;
        }
        const frame = await shrink(shot, FRAME_SIDE);
        discardLater(frame);
        setState('ready');
        // The member may have gone back meanwhile.
        return view.current ? frame : null;
      } catch {
        setState('failed');
        return null;
      }
    },
  };
}
