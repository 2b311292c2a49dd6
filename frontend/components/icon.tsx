import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import type { ColourName } from '../theme/colours';
import { useTheme } from '../theme/theme';

export type IconName = keyof typeof Feather.glyphMap;

export const ICON_FONT = Feather.font;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: ColourName;
}

/** Always decorative: the control around it carries the label. */
export function Icon({ name, size = 22, colour = 'text' }: IconProps): ReactElement {
  const { colours } = useTheme();
  return <Feather aria-hidden name={name} size={size} color={colours[colour]} />;
}
