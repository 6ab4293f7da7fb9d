import { StyleSheet, View } from 'react-native';
import { ANNOUNCEMENT_TAGS } from '../../constants/announcementTags';
import { spacing } from '../../constants/theme';
import { formatDay } from '../../utils/dates';
import AppText from '../AppText';
import Tag from '../Tag';

/** An announcement's type and date. `children` sit at the end of the line. */
export default function UpdateByline({ announcement, children }) {
  return (
    <View style={styles.row}>
      <Tag {...ANNOUNCEMENT_TAGS[announcement.type]} />
      <AppText variant="caption" color="textMuted" style={styles.date}>
        {formatDay(announcement.publishedAt)}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  date: { flex: 1 },
});
