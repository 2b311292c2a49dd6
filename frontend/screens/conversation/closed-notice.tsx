import type { Conversation } from '@bottle/protocol/conversations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Text } from '../../components/text';
import { selectCurrentId } from '../../store/conversation-selectors';
import { useAppSelector } from '../../store/hooks';
import { PINNED_TEXT_SCALE } from '../../theme/large-text';
import { RADIUS, SPACE } from '../../theme/measures';
import { themedStyles } from '../../theme/theme';

interface ClosedNoticeProps {
  conversation: Conversation;
  onClose: () => void;
}

/** Takes the input's place. Until the member closes it, the Ocean's banner leads back here. */
export function ClosedNotice({ conversation, onClose }: ClosedNoticeProps): ReactElement {
  const { t } = useTranslation(['conversation', 'common']);
  const styles = useStyles();
  const isNews = useAppSelector(selectCurrentId) === conversation.id;

  return (
    <>
      <View role={isNews ? 'alert' : undefined} style={styles.notice}>
        <Text variant="small" bold centred maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
          {t(conversation.partnerLeft ? 'closed.partnerLeft' : 'closed.byYou')}
        </Text>
        {isNews && (
          <Text variant="small" centred maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
            {t('closed.free')}
          </Text>
        )}
      </View>
      {isNews && <Button label={t('common:close')} onPress={onClose} />}
    </>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  notice: { padding: SPACE.m, borderRadius: RADIUS, backgroundColor: colours.field },
}));
