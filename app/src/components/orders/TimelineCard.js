import { StyleSheet, View } from 'react-native';
import { ORDER_HEADLINES } from '../../constants/statuses';
import { spacing } from '../../constants/theme';
import { buildTimeline } from '../../utils/orderTimeline';
import AppText from '../AppText';
import Card from '../Card';
import StatusChip from '../StatusChip';
import TimelineStep from './TimelineStep';

export default function TimelineCard({ order }) {
  const steps = buildTimeline(order);
  return (
    <Card isPadded>
      <View style={styles.heading}>
        <AppText variant="title" role="heading">
          {ORDER_HEADLINES[order.status]}
        </AppText>
        <StatusChip status={order.status} />
      </View>
      {steps.map((step, index) => (
        <TimelineStep key={step.status} step={step} nextStep={steps[index + 1]} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginBottom: spacing.lg,
  },
});
