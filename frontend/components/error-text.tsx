import type { ReactElement } from 'react';
import type { Failure } from '../errors/failure';
import { describeFailure } from '../i18n/describe-failure';
import { Text, type TextProps } from './text';

interface ErrorTextProps extends Omit<TextProps, 'children'> {
  error: string | Failure | null | undefined;
}

/** Announces what went wrong, beside the control at fault. Draws nothing without an error. */
export function ErrorText({ error, ...props }: ErrorTextProps): ReactElement | null {
  if (!error) return null;
  return (
    <Text role="alert" aria-live="polite" variant="small" colour="danger" {...props}>
      {typeof error === 'string' ? error : describeFailure(error)}
    </Text>
  );
}
