import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../components/text';
import { SPACE } from '../theme/measures';
import { themedStyles } from '../theme/theme';

const MOST_SHOWN = 99;
const SIZE = 20;

/** Sits on the corner of a tab's icon. */
export function TabBadge({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t('waiting', { count })} style={useStyles().badge}>
      <Text variant="caption" bold colour="white" allowFontScaling={false} numberOfLines={1}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  badge: {
    position: 'absolute',
    top: 0,
    left: '50%',
    marginLeft: SPACE.xs,
    minWidth: SIZE,
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: SIZE / 2,
    borderWidth: 2,
    borderColor: colours.ground,
    backgroundColor: colours.dangerFill,
  },
}));
