import { IconTile } from '../../components/IconTile';
import { RadioRow } from '../../components/RadioRow';
import { describeCard, describeCardExpiry, isCardExpired } from '../../utils/walletSummaries';

export function CardRadioRow({ card, currentDate, disabled, ...props }) {
  const isExpired = isCardExpired(card, currentDate);
  return (
    <RadioRow
      leading={<IconTile icon="card-outline" tone={isExpired ? 'neutral' : 'primary'} />}
      title={describeCard(card)}
      subtitle={describeCardExpiry(card, currentDate)}
      disabled={disabled || isExpired}
      {...props}
    />
  );
}
