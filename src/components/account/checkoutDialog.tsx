import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {InfoDialog} from '~/components/ui/infoDialog';
import type {Checkout} from '~/hooks/useCheckout';

interface CheckoutDialogProps {
  checkout: Checkout;
}

/** Explains why a purchase or restore did not unlock Pro. */
export function CheckoutDialog({
  checkout: {problem, dismissProblem},
}: CheckoutDialogProps): ReactElement | null {
  const {t} = useTranslation();
  if (problem === null) {
    return null;
  }
  return (
    <InfoDialog
      isVisible
      title={t(`account.outcomes.${problem}.title`)}
      message={t(`account.outcomes.${problem}.message`)}
      onClose={dismissProblem}
    />
  );
}
