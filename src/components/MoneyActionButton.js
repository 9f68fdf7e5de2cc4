import { Button } from './Button';

/** The button of a `useMoneyAction`. While the outcome is unknown it can only check again. */
export function MoneyActionButton({ action, ...buttonProps }) {
  if (action.isUnconfirmed) {
    return <Button label="Check again" onPress={action.checkAgain} isLoading={action.isPending} />;
  }
  return <Button {...buttonProps} isLoading={action.isPending} />;
}
