import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/field';

export function EmailField(props: ComponentProps<typeof Field>): ReactElement {
  const { t } = useTranslation('signIn');
  return (
    <Field
      placeholder={t('email.placeholder')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      {...props}
    />
  );
}
