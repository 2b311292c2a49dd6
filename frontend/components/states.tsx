import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { isUnreachable, type Failure } from '../errors/failure';
import { describeFailure } from '../i18n/describe-failure';
import { useLargeText } from '../theme/large-text';
import { SPACE } from '../theme/measures';
import { themedStyles, useTheme } from '../theme/theme';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** What to do next: usually a button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const large = useLargeText();
  return (
    <View style={[styles.state, large && styles.wide]}>
      {!large && (
        <View style={styles.badge}>
          <Icon name={icon} size={32} colour="accent" />
        </View>
      )}
      <Text role="heading" variant="title" centred>
        {title}
      </Text>
      {message !== undefined && (
        <Text centred colour="hint">
          {message}
        </Text>
      )}
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

interface ErrorStateProps {
  failure: Failure;
  onRetry: () => void;
}

export function ErrorState({ failure, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const unreachable = isUnreachable(failure);
  return (
    <EmptyState
      icon={unreachable ? 'wifi-off' : 'alert-circle'}
      title={unreachable ? t('errors.offline') : t('failed')}
      message={unreachable ? t('checkConnection') : describeFailure(failure)}
    >
      <Button label={t('retry')} onPress={onRetry} />
    </EmptyState>
  );
}

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={t('loading')} size="large" color={colours.accent} />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  state: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.m,
    padding: SPACE.gutter,
  },
  wide: { paddingHorizontal: SPACE.s },
  badge: {
    width: 72,
    height: 72,
    borderRadius: 36,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.tint,
  },
  actions: { alignSelf: 'stretch', gap: SPACE.s, marginTop: SPACE.s },
}));
