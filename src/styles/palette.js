import { useColorScheme } from 'react-native';

const brandColors = {
  button: '#2563EB',
  buttonPressed: '#1D4ED8',
  onButton: '#FFFFFF',
  countBadge: '#DC2626',
  offlineBanner: '#374151',
};

export const lightPalette = {
  ...brandColors,
  isDark: false,
  screen: '#F9FAFB',
  surface: '#FFFFFF',
  raised: '#FFFFFF',
  muted: '#F3F4F6',
  track: '#EEF0F3',
  border: '#E5E7EB',
  divider: '#EEF0F3',
  inputBorder: '#D1D5DB',
  text: '#1C1C1E',
  textSecondary: '#5B6472',
  primary: '#2563EB',
  primaryTint: '#EFF6FF',
  success: '#047857',
  successTint: '#D1FAE5',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  warningBorder: '#D97706',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  neutral: '#5B6472',
  neutralTint: '#EEF0F3',
  inverse: '#1C1C1E',
  onInverse: '#FFFFFF',
  backdrop: '#111827',
  cardShadow: '0 1px 2px rgba(16, 24, 40, 0.05)',
  raisedShadow: '0 1px 3px rgba(16, 24, 40, 0.16)',
  pageShadow: '0 2px 12px rgba(16, 24, 40, 0.2)',
};

export const darkPalette = {
  ...brandColors,
  isDark: true,
  screen: '#0B0B0C',
  surface: '#1A1A1D',
  raised: '#3F3F46',
  muted: '#26262A',
  track: '#26262A',
  border: '#2E2E32',
  divider: '#29292D',
  inputBorder: '#45454C',
  text: '#F3F4F6',
  textSecondary: '#A1A8B3',
  primary: '#7CB0FB',
  primaryTint: '#16233D',
  success: '#4ADE80',
  successTint: '#10291C',
  warning: '#FCD34D',
  warningTint: '#33270B',
  warningBorder: '#F59E0B',
  danger: '#FCA5A5',
  dangerTint: '#381616',
  neutral: '#A1A8B3',
  neutralTint: '#26262A',
  inverse: '#F3F4F6',
  onInverse: '#1C1C1E',
  backdrop: '#000000',
  cardShadow: '0 1px 2px rgba(0, 0, 0, 0.3)',
  raisedShadow: '0 1px 3px rgba(0, 0, 0, 0.4)',
  pageShadow: '0 2px 12px rgba(0, 0, 0, 0.4)',
};

export function usePalette() {
  return useColorScheme() === 'dark' ? darkPalette : lightPalette;
}

/** Returns the foreground and background of `tone`: primary, success, warning, danger or neutral. */
export function getToneColors(palette, tone) {
  return { foreground: palette[tone], background: palette[`${tone}Tint`] };
}
