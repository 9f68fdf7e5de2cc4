import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { useSession } from '../../hooks/useSession';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { buildTimeline } from '../../utils/paymentTimeline';

const MARKER_SIZE = 28;
const MARKERS = {
  done: { icon: 'checkmark', tone: 'success' },
  noted: { icon: 'person-outline', tone: 'primary' },
  waiting: { icon: 'time-outline', tone: 'warning' },
  failed: { icon: 'close', tone: 'danger' },
  cancelled: { icon: 'remove', tone: 'neutral' },
};

export function PaymentTimeline({ payment }) {
  const { user } = useSession();
  const steps = buildTimeline(payment, user.id);
  return (
    <Card role="list" aria-label="Timeline">
      {steps.map((step, index) => (
        <TimelineStep key={index} step={step} isLast={index === steps.length - 1} />
      ))}
    </Card>
  );
}

function TimelineStep({ step, isLast }) {
  const styles = useThemedStyles(createStyles);
  const isUpcoming = step.status === 'upcoming';
  const text = [isUpcoming && 'Still to come', step.title, step.detail, step.note];

  return (
    <View
      accessible
      role="listitem"
      aria-label={text.filter(Boolean).join('. ')}
      style={styles.step}
    >
      <View style={styles.rail}>
        {isUpcoming ? (
          <View style={styles.upcomingMarker} />
        ) : (
          <IconTile {...MARKERS[step.status]} size={MARKER_SIZE} isRound />
        )}
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.text, !isLast && styles.spacedText]}>
        <AppText
          variant={step.status === 'noted' ? 'callout' : 'bodyStrong'}
          color={isUpcoming ? 'textSecondary' : 'text'}
        >
          {step.title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {step.detail}
        </AppText>
        {Boolean(step.note) && <AppText variant="caption">{step.note}</AppText>}
      </View>
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    step: { flexDirection: 'row', gap: 12 },
    rail: { alignItems: 'center', paddingTop: 3 },
    connector: {
      flex: 1,
      width: 2,
      marginTop: 3,
      borderRadius: 1,
      backgroundColor: palette.border,
    },
    upcomingMarker: {
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      borderRadius: MARKER_SIZE / 2,
      borderWidth: 2,
      borderColor: palette.inputBorder,
    },
    text: { flex: 1 },
    spacedText: { paddingBottom: 14 },
  });
