import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { TabRoutes } from '../routes/routes';
import { useTheme } from '../theme/theme';

interface TabIconProps {
  tab: keyof TabRoutes;
  filled: boolean;
}

const CREST = 'c3-3.4 6-3.4 9 0s6 3.4 9 0';

/** Drawn here because the icon set has no waves, and no filled shapes for the current tab. */
export function TabIcon({ tab, filled }: TabIconProps): ReactElement {
  const { text, ground } = useTheme().colours;
  const fill = filled ? text : ground;

  return (
    <Svg aria-hidden width={24} height={24} viewBox="0 0 24 24">
      <G fill="none" stroke={text} strokeWidth={1.8} strokeLinecap="round" strokeLinejoin="round">
        {tab === 'Ocean' && (
          <>
            <Path d={`M3 6${CREST}`} />
            <Path d={`M3 12${CREST}v6c-3 3.4-6 3.4-9 0s-6-3.4-9 0Z`} fill={fill} />
          </>
        )}
        {tab === 'History' && (
          <>
            <Circle cx={12} cy={12} r={9} fill={fill} />
            <Path d="M12 7v5l3.2 2.2" stroke={filled ? ground : text} />
          </>
        )}
        {tab === 'Settings' && (
          <>
            <Path d="M3 7.5h18M3 16.5h18" />
            <Circle cx={8.5} cy={7.5} r={3} fill={fill} />
            <Circle cx={15.5} cy={16.5} r={3} fill={fill} />
          </>
        )}
      </G>
    </Svg>
  );
}
