export const layoutTokens = {
  gutter: 20,
  cardPadding: 16,
  gap: 12,
  touchTarget: 44,
  buttonHeight: 52,
  narrowScreenWidth: 360,
  maxContentWidth: 640,
  radius: { card: 16, button: 12, input: 10, sheet: 24, pill: 999 },
};

export const columnStyle = {
  width: '100%',
  maxWidth: layoutTokens.maxContentWidth,
  alignSelf: 'center',
};

export const listContentStyle = {
  paddingHorizontal: layoutTokens.gutter,
  paddingTop: 16,
  paddingBottom: 24,
};

export function getCardStyle(palette) {
  return {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderWidth: 1,
    borderRadius: layoutTokens.radius.card,
    boxShadow: palette.cardShadow,
  };
}
