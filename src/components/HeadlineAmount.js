import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { formatMoney } from '../utils/money';
import { AppText } from './AppText';

const SIZES = {
  large: { variant: 'amount', centsStyle: { fontSize: 22, letterSpacing: -0.4 } },
  medium: { variant: 'display', centsStyle: { fontSize: 18, letterSpacing: -0.3 } },
};
const NARROW_SCREEN_CHARACTER_LIMIT = 12;
const MAX_FONT_SCALE = 1.4;

export function HeadlineAmount({ cents, size = 'large', align, style }) {
  const amountText = formatMoney(cents);
  const isCramped = useIsNarrowScreen() && amountText.length > NARROW_SCREEN_CHARACTER_LIMIT;
  const { variant, centsStyle } = SIZES[isCramped ? 'medium' : size];

  return (
    <AppText
      variant={variant}
      align={align}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={style}
    >
      {amountText.slice(0, -3)}
      <AppText
        variant={variant}
        color="textSecondary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={centsStyle}
      >
        {amountText.slice(-3)}
      </AppText>
    </AppText>
  );
}
