import type { Conversation } from '@bottle/protocol/conversations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeDeadline } from '../../chat/describe-day';
import { LinkButton } from '../../components/link-button';
import { Text } from '../../components/text';
import { useMinute } from '../../components/use-minute';
import { PINNED_TEXT_SCALE } from '../../theme/large-text';
import { SPACE } from '../../theme/measures';
import { themedStyles } from '../../theme/theme';

interface SilenceNoticeProps {
  conversation: Conversation;
  onLeave: () => void;
}

/** When silence would close the conversation or, where it never would, a way out of a long wait. */
export function SilenceNotice({ conversation, onLeave }: SilenceNoticeProps): ReactElement | null {
  const { closesAt, offerLeaveAt, myTurn } = conversation;
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  const now = useMinute();
  const offersLeave = offerLeaveAt !== null && Date.parse(offerLeaveAt) <= now;
  if (!closesAt && !offersLeave) return null;

  // A time of day is calmer than a countdown.
  const when = closesAt && describeDeadline(closesAt, now);
  return (
    <View style={styles.strip}>
      <Text
        variant="caption"
        centred={!offersLeave}
        maxFontSizeMultiplier={PINNED_TEXT_SCALE}
        style={styles.words}
      >
        {when ? t(myTurn ? 'deadline.mine' : 'deadline.theirs', { when }) : t('noAnswer')}
      </Text>
      {offersLeave && <LinkButton label={t('menu.leave')} onPress={onLeave} />}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.m,
    backgroundColor: colours.tint,
  },
  words: { flexShrink: 1, paddingVertical: SPACE.s },
}));
