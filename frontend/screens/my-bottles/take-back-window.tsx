import type { OwnBottle } from '@bottle/protocol/ocean';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmWindow } from '../../components/confirm-window';
import { useTakeBottleBackMutation } from '../../store/ocean/mutations';
import { failureOf } from '../../store/server';

export function TakeBackWindow(props: { bottle: OwnBottle; onClose: () => void }): ReactElement {
  const { bottle, onClose } = props;
  const { t } = useTranslation(['ocean', 'common']);
  const [takeBack, { isLoading, error }] = useTakeBottleBackMutation();

  const cost = bottle.refundable ? 'refunded' : bottle.timesFound > 0 ? 'found' : 'notRefunded';
  const words =
    bottle.state === 'opened'
      ? {
          title: t('own.keepOut.title'),
          message: t('own.keepOut.message'),
          confirmLabel: t('own.keepOut.action'),
        }
      : {
          title: t('own.confirm.title'),
          message: t(`own.confirm.${cost}`),
          confirmLabel: t('own.takeBack'),
          cancelLabel: t('own.confirm.cancel'),
        };

  return (
    <ConfirmWindow
      {...words}
      danger
      busy={isLoading}
      error={isLoading ? null : failureOf(error)}
      onConfirm={() => void takeBack(bottle.id).then((result) => !result.error && onClose())}
      onClose={onClose}
    />
  );
}
