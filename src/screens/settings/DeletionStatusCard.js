import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SegmentProgress } from '../../components/SegmentProgress';
import { formatTimestamp } from '../../utils/timestamp';

const STATUS_APPEARANCES = {
  received: {
    step: 1,
    label: 'Received',
    tone: 'primary',
    message: "We have your request. You'll be signed out when your data has been erased.",
  },
  processing: {
    step: 2,
    label: 'In progress',
    tone: 'warning',
    message: "We're working on it. You'll be signed out when your data has been erased.",
  },
  done: { step: 3, label: 'Done', tone: 'success', message: 'Your personal data has been erased.' },
};

export function DeletionStatusCard({ request }) {
  const { step, label, tone, message } = STATUS_APPEARANCES[request.status];

  return (
    <Card style={styles.card}>
      <ListRow
        title="Your request"
        titleVariant="section"
        subtitle={formatTimestamp(request.createdAt)}
        badge={<Badge label={label} tone={tone} />}
        style={styles.summary}
      />
      <SegmentProgress count={3} completedCount={step} label={`Step ${step} of 3`} />
      {request.blockedReason ? (
        <Notice tone="warning" title="We can't finish yet." message={request.blockedReason} />
      ) : (
        <AppText variant="callout" color="textSecondary">
          {message}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  summary: { minHeight: 0, paddingVertical: 0 },
});
