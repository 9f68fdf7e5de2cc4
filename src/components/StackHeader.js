import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { layoutTokens } from '../styles/layoutTokens';
import { AppText } from './AppText';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';
import { SegmentProgress } from './SegmentProgress';

// Capture, review and options.
const STEP_COUNT = 3;

export function StackHeader({ title, step, action, onBack }) {
  const navigation = useNavigation();

  return (
    <HeaderBar hasBorder={Boolean(title)}>
      <View style={styles.row}>
        <View style={styles.side}>
          <IconButton
            icon="chevron-back"
            label="Back"
            onPress={onBack ?? (() => navigation.goBack())}
          />
        </View>
        <View style={styles.title}>
          {Boolean(title) && (
            <AppText role="heading" variant="section" align="center" maxFontSizeMultiplier={1.4}>
              {title}
            </AppText>
          )}
        </View>
        <View style={styles.side}>{action}</View>
      </View>
      {step > 0 && (
        <SegmentProgress
          count={STEP_COUNT}
          completedCount={step}
          label={`Step ${step} of ${STEP_COUNT}`}
          style={styles.progress}
        />
      )}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: layoutTokens.touchTarget,
    marginHorizontal: -12,
    flexDirection: 'row',
    alignItems: 'center',
  },
  side: { minWidth: layoutTokens.touchTarget },
  title: { flex: 1 },
  progress: { marginTop: 2, marginBottom: 4 },
});
