import type { BottleLanguage } from '@bottle/protocol/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { ErrorText } from '../../components/error-text';
import { Row } from '../../components/row';
import { Text } from '../../components/text';
import { Window } from '../../components/window';
import { usePreferencesQuery } from '../../store/account/settings';
import { useStopSkippingMutation } from '../../store/ocean/mutations';
import { failureOf } from '../../store/server';

const useSkipped = (): BottleLanguage[] => usePreferencesQuery().data?.skippedLanguages ?? [];

/** For Settings. Nobody is asked for languages beforehand, so it shows only once one is skipped. */
export function SkippedLanguagesRow(): ReactElement {
  const { t } = useTranslation('ocean');
  const names = useSkipped().map((language) => t(`languages.${language}`));
  const [shown, setShown] = useState(false);
  return (
    <>
      {names.length > 0 && (
        <Row
          divided
          icon="skip-forward"
          label={t('language.title')}
          detail={names.join(', ')}
          onPress={() => setShown(true)}
        />
      )}
      {shown && <SkippedLanguagesWindow onClose={() => setShown(false)} />}
    </>
  );
}

export function SkippedLanguagesWindow({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['ocean', 'common']);
  // Another device may have skipped one since.
  const { data } = usePreferencesQuery(undefined, { refetchOnMountOrArgChange: true });
  const skipped = data?.skippedLanguages ?? [];
  const [stopSkipping, { isLoading, originalArgs, error }] = useStopSkippingMutation();

  async function stop(language: BottleLanguage): Promise<void> {
    if (isLoading) return;
    if (!(await stopSkipping(language)).error && skipped.length === 1) onClose();
  }

  return (
    <Window
      title={t('language.title')}
      onClose={onClose}
      actions={<Button label={t('common:close')} onPress={onClose} />}
    >
      <Text variant="small" colour="hint" centred>
        {t('language.explanation')}
      </Text>
      {skipped.map((language) => (
        <Button
          key={language}
          variant="outline"
          label={t('language.stop', { language: t(`languages.${language}`) })}
          busy={isLoading && originalArgs === language}
          onPress={() => void stop(language)}
        />
      ))}
      <ErrorText centred error={isLoading ? null : failureOf(error)} />
    </Window>
  );
}
