import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { formatDayAndTime } from '../../utils/dates';
import AppText from '../AppText';
import Icon from '../Icon';

const MARKER_SIZE = 20;

export default function TimelineStep({ step: { status, at, note }, nextStep }) {
  const time = at && formatDayAndTime(at);
  const isCancelled = status === 'Cancelled';

  return (
    <View
      accessible
      aria-label={[status, time ?? 'not yet', note].filter(Boolean).join(', ')}
      style={styles.step}
    >
      <View style={styles.track}>
        <View style={[styles.marker, at && styles.reached, isCancelled && styles.cancelled]}>
          {at && <Icon name={isCancelled ? 'close' : 'checkmark'} size={14} color="textInverse" />}
        </View>
        {nextStep && <View style={[styles.connector, nextStep.at && styles.reached]} />}
      </View>
      <View style={[styles.content, nextStep && styles.spaced]}>
        <View style={styles.heading}>
          <AppText variant={at ? 'bodyStrong' : 'body'} color={at ? 'text' : 'textMuted'}>
            {status}
          </AppText>
          {time && (
            <AppText variant="caption" color="textMuted">
              {time}
            </AppText>
          )}
        </View>
        {Boolean(note) && (
          <AppText variant="caption" color="textMuted" selectable>
            {note}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  connector: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colors.border },
  reached: { borderColor: colors.primary, backgroundColor: colors.primary },
  cancelled: { borderColor: colors.textMuted, backgroundColor: colors.textMuted },
  content: { flex: 1, gap: 2 },
  spaced: { paddingBottom: spacing.xl },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
