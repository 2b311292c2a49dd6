import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/card';
import { LinkButton } from '../../components/link-button';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import type { CurrentConversation } from '../../store/conversation-selectors';
import { SPACE } from '../../theme/measures';
import { themedStyles } from '../../theme/theme';
import { Lead } from './lead';

interface ConversationBannerProps {
  conversation: CurrentConversation;
  onOpen: () => void;
  onWrite: () => void;
}

export function ConversationBanner(props: ConversationBannerProps): ReactElement {
  const { t } = useTranslation('ocean');
  const styles = useStyles();
  const { unread, partnerLeft } = props.conversation;
  // An alias stays on one line with its number.
  const name = props.conversation.name?.replace(' #', '\u00a0#');

  if (partnerLeft) {
    return (
      <Card onPress={props.onOpen}>
        <Lead title={t('banner.left')}>
          <Text variant="small" colour="hint">
            {name ? t('banner.reread', { name }) : t('banner.open')}
          </Text>
        </Lead>
      </Card>
    );
  }

  return (
    <Card rows>
      <Touchable onPress={props.onOpen} style={styles.conversation}>
        <Lead title={name ? t('banner.title', { name }) : t('banner.untitled')}>
          <Text
            aria-live="polite"
            variant="small"
            bold={unread > 0}
            colour={unread > 0 ? 'accent' : 'hint'}
          >
            {unread > 0 ? t('banner.unread', { count: unread }) : t('banner.open')}
          </Text>
        </Lead>
      </Touchable>
      <LinkButton label={t('banner.writeForLater')} centred={false} onPress={props.onWrite} />
    </Card>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  conversation: { paddingVertical: SPACE.m, borderBottomWidth: 1, borderColor: colours.line },
}));
