import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Only a browser needs help to keep the focus in a sheet. */
export function useModal(_root: RefObject<View | null>, _dismiss: () => void): void {}
