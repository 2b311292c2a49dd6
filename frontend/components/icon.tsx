// Only the icon set's font and names are imported. Its component would add unused code to the bundle.
import feather from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf';
import GLYPHS from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Feather.json';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { ColourName } from '../theme/colours';
import { useTheme } from '../theme/theme';

export type IconName = keyof typeof GLYPHS;

export const ICON_FONT = { feather };

interface IconProps {
  name: IconName;
  size?: number;
  colour?: ColourName;
}

/** Always decorative: the control around it carries the label. */
export function Icon({ name, size = 22, colour = 'text' }: IconProps): ReactElement {
  const { colours } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={{ fontFamily: 'feather', fontSize: size, color: colours[colour], userSelect: 'none' }}
    >
      {String.fromCodePoint(GLYPHS[name])}
    </Text>
  );
}
