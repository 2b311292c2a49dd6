import type { RevealCard } from '@bottle/protocol/conversations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { ErrorText } from '../../components/error-text';
import { LinkButton } from '../../components/link-button';
import { MemberImage } from '../../components/member-image';
import { LoadingState } from '../../components/states';
import { Text } from '../../components/text';
import { Window } from '../../components/window';
import { useOwnCardQuery } from '../../store/conversation/actions';
import { failureOf } from '../../store/server';
import { RADIUS, SPACE } from '../../theme/measures';
import { themedStyles } from '../../theme/theme';

interface RevealWindowProps {
  /** The partner has asked, so this reveals at once. */
  accepting: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Comes before every request and every acceptance, with the card that it would hand over. */
export function RevealWindow({ accepting, onConfirm, onClose }: RevealWindowProps): ReactElement {
  const { t } = useTranslation(['conversation', 'common']);
  const styles = useStyles();
  const { data: card, error, refetch } = useOwnCardQuery();
  const failure = failureOf(error);

  return (
    <Window
      title={t('reveal.title')}
      onClose={onClose}
      actions={
        <>
          <Button
            label={t(accepting ? 'reveal.accept' : 'reveal.ask')}
            disabled={!card}
            onPress={onConfirm}
          />
          <Button label={t('reveal.notNow')} variant="outline" onPress={onClose} />
        </>
      }
    >
      <Text variant="small" centred>
        {t('reveal.kept')}
      </Text>
      <View role="group" aria-label={t('card.own')} style={styles.card}>
        {card ? (
          <OwnCard card={card} />
        ) : failure ? (
          <>
            <ErrorText centred error={failure} />
            <LinkButton label={t('common:retry')} onPress={refetch} />
          </>
        ) : (
          <LoadingState />
        )}
      </View>
      <Text variant="small" centred colour={accepting ? 'text' : 'hint'} bold={accepting}>
        {t(accepting ? 'reveal.beforeAccepting' : 'reveal.beforeAsking')}
      </Text>
    </Window>
  );
}

function OwnCard({ card }: { card: RevealCard }): ReactElement {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  const { firstName, age, bio } = card;

  return (
    <>
      <View style={styles.head}>
        <MemberImage
          path={card.photoUrl}
          label={t('card.photo', { firstName })}
          style={styles.photo}
        />
        <Text bold style={styles.name}>
          {t('card.title', { firstName, age })}
        </Text>
      </View>
      {bio !== '' && <Text variant="small">{bio}</Text>}
      {[...new Set(card.socialLinks)].map((link) => (
        <Text key={link} variant="caption" colour="accent">
          {link.replace('https://', '')}
        </Text>
      ))}
    </>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  card: { gap: SPACE.s, padding: SPACE.m, borderRadius: RADIUS, backgroundColor: colours.tint },
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  photo: { width: 64, height: 64, borderRadius: RADIUS },
  name: { flex: 1, minWidth: 0 },
}));
