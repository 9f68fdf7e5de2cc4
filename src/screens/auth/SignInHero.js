import { Image, StyleSheet, View, useWindowDimensions } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { layoutTokens } from '../../styles/layoutTokens';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { SignInIllustration } from './SignInIllustration';

const wrenImage = require('../../../assets/splash-icon.png');

// Below this window height the benefits would push the email field off the first screen.
const MIN_HEIGHT_FOR_BENEFITS = 700;
const BENEFITS = [
  { icon: 'scan-outline', text: 'Snap an invoice and we read it' },
  { icon: 'calendar-outline', text: 'Pay in full, or over 30 to 120 days' },
  { icon: 'trending-up-outline', text: 'Know what your wallet will cover' },
];

export function SignInHero() {
  const styles = useThemedStyles(createStyles);
  const { height, fontScale } = useWindowDimensions();
  const isRoomy = height / fontScale >= MIN_HEIGHT_FOR_BENEFITS;

  return (
    <View style={styles.hero}>
      <View style={styles.wordmark}>
        <Image aria-hidden alt="" source={wrenImage} style={styles.wren} />
        <AppText variant="heading" color="onButton">
          Billwren
        </AppText>
      </View>
      <SignInIllustration />
      <View style={styles.message}>
        <AppText
          variant={isRoomy ? 'display' : 'title'}
          color="onButton"
          maxFontSizeMultiplier={1.3}
        >
          {'Pay suppliers\non your terms'}
        </AppText>
        {isRoomy &&
          BENEFITS.map(({ icon, text }) => (
            <View key={icon} style={styles.benefit}>
              <View style={styles.benefitIcon}>
                <Icon name={icon} size={18} color="onButton" />
              </View>
              <AppText color="onButton" style={styles.benefitText}>
                {text}
              </AppText>
            </View>
          ))}
      </View>
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    hero: {
      flexGrow: 1,
      justifyContent: 'space-between',
      gap: 4,
      padding: 24,
      borderRadius: layoutTokens.radius.sheet,
      backgroundColor: palette.button,
    },
    wordmark: { flexDirection: 'row', alignItems: 'center', gap: 4, marginTop: -6, marginLeft: -6 },
    wren: { width: 44, height: 44 },
    message: { gap: layoutTokens.gap },
    benefit: { flexDirection: 'row', alignItems: 'center', gap: layoutTokens.gap },
    benefitIcon: { padding: 7, borderRadius: 10, backgroundColor: palette.buttonPressed },
    benefitText: { flex: 1 },
  });
