import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../components/link-button';
import { Text } from '../../components/text';
import { SPACE } from '../../theme/measures';

const PAGES = ['terms', 'rules', 'privacy'] as const;

export function LegalLinks(): ReactElement {
  const { t } = useTranslation('signIn');
  const navigation = useNavigation();

  return (
    <View>
      <Text variant="small" colour="hint">
        {t('legal.agreement')}
      </Text>
      <View style={styles.links}>
        {PAGES.map((page) => (
          <LinkButton
            key={page}
            centred={false}
            label={t(`legal.${page}`)}
            onPress={() => navigation.navigate('Page', { page })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.l },
});
