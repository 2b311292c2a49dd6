import { Portal } from '@gorhom/portal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openPremium } from '../../../routes/navigation-ref';
import type { Frame } from '../../../sea/scenes/script';
import { useAppSelector } from '../../../store/hooks';
import { selectMe } from '../../../store/session/me';
import { usePremiumHelps } from '../use-premium-helps';
import { QuotaOffer } from './quota-offer';
import { Sheet } from './sheet';
import { WriteForm } from './write-form';

export const FORM_HEIGHT = 500;
const OFFER_HEIGHT = 410;

interface WriteSheetProps {
  /** The bottle is thrown: the sheet fades and leaves its paper to the scene. */
  leaving: boolean;
  /** Says where the paper lies as it is sent. */
  onThrow: (paper: Frame) => void;
  onClose: () => void;
}

export function WriteSheet(props: WriteSheetProps): ReactElement {
  // All state is kept below the portal, which passes on new props a render late and drops keystrokes.
  return (
    <Portal>
      <PortalledSheet key="sheet" {...props} />
    </Portal>
  );
}

function PortalledSheet({ leaving, onThrow, onClose }: WriteSheetProps): ReactElement | null {
  const { t } = useTranslation('ocean');
  // A fading sheet isn't redrawn for the answers that follow its throw.
  const me = useAppSelector(selectMe, (before, after) => leaving || before === after);
  const premiumHelps = usePremiumHelps();
  const spent = me?.quota.bottlesLeft === 0;
  // Once the form is up it stays, whatever becomes of the quota.
  const [offering, setOffering] = useState(spent);
  const [opened, setOpened] = useState(false);
  if (offering && !spent) setOffering(false);
  if (!me) return null;

  function showPremium(): void {
    onClose();
    openPremium('bottle_quota');
  }

  return (
    <Sheet
      title={t(offering ? 'spent.title' : 'write.title')}
      height={offering ? OFFER_HEIGHT : FORM_HEIGHT}
      hidden={leaving}
      onOpened={() => setOpened(true)}
      onClose={onClose}
    >
      {offering ? (
        <QuotaOffer
          me={me}
          onPremium={premiumHelps ? showPremium : null}
          onDraft={() => setOffering(false)}
        />
      ) : (
        <WriteForm
          me={me}
          focused={opened}
          thrown={leaving}
          onThrow={onThrow}
          onPremium={premiumHelps ? showPremium : null}
        />
      )}
    </Sheet>
  );
}
