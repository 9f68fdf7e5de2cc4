import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/ListCard';
import { SummaryRow } from '../../components/SummaryRow';
import { layoutTokens } from '../../styles/layoutTokens';
import { usePalette } from '../../styles/palette';
import { formatCalendarDate } from '../../utils/calendarDate';
import { formatSignedMoney } from '../../utils/money';

function FlowBar({ label, cents, largestCents }) {
  const palette = usePalette();
  const color = cents > 0 ? 'success' : 'text';
  const percent = cents === 0 ? 0 : Math.max((Math.abs(cents) / largestCents) * 100, 2);

  return (
    <View>
      <SummaryRow label={label} value={formatSignedMoney(cents)} valueColor={color} />
      <View style={[styles.track, { backgroundColor: palette.track }]}>
        <View
          style={[
            styles.bar,
            {
              width: `${percent}%`,
              backgroundColor: cents > 0 ? palette.success : palette.textSecondary,
            },
          ]}
        />
      </View>
    </View>
  );
}

export function PeriodBreakdown({ period: { startDate, inCents, outCents, changeCents } }) {
  const largestCents = Math.max(inCents, outCents);

  return (
    <>
      <AppText variant="caption" color="textSecondary" align="center" style={styles.since}>
        Since {formatCalendarDate(startDate)}, Sydney time
      </AppText>
      <ListCard>
        <FlowBar label="Money in" cents={inCents} largestCents={largestCents} />
        <FlowBar label="Money out" cents={-outCents} largestCents={largestCents} />
        <SummaryRow
          label="Net change"
          value={formatSignedMoney(changeCents)}
          valueColor={changeCents > 0 ? 'success' : 'text'}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  since: { marginTop: -8 },
  track: { marginTop: -4, marginBottom: 16, borderRadius: layoutTokens.radius.pill },
  bar: { height: 8, borderRadius: layoutTokens.radius.pill },
});
