import { StyleSheet } from 'react-native';

// Each weight is its own family: Android ignores fontWeight on a font loaded at run time.
const regular = 'Inter_400Regular';
const medium = 'Inter_500Medium';
const semiBold = 'Inter_600SemiBold';
const bold = 'Inter_700Bold';

export const textStyles = StyleSheet.create({
  amount: { fontFamily: bold, fontSize: 36, lineHeight: 44, letterSpacing: -1 },
  display: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  section: { fontFamily: semiBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  button: { fontFamily: semiBold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  value: { fontFamily: semiBold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  input: { fontFamily: regular, fontSize: 16 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 21, letterSpacing: -0.15 },
  callout: { fontFamily: regular, fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  calloutStrong: { fontFamily: semiBold, fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  axis: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
});

/** A TextInput inside a box that draws the border and the focus ring. */
export const bareInputStyle = {
  flex: 1,
  minWidth: 0,
  minHeight: 44,
  paddingHorizontal: 0,
  paddingVertical: 10,
  outlineStyle: 'solid',
  outlineWidth: 0,
};
