import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ANNOUNCEMENT_TAGS } from '../../constants/announcementTags';
import { colors, fonts, radii, spacing } from '../../constants/theme';
import { formatDay } from '../../utils/dates';
import { splitParagraphs } from '../../utils/paragraphs';
import AppText from '../AppText';
import Card from '../Card';
import UpdateByline from './UpdateByline';
import UpdateImage from './UpdateImage';

export default function UpdateCard({ announcement }) {
  const navigation = useNavigation();
  const { id, type, title, body, imageUrl, publishedAt, isRead } = announcement;
  const [summary] = splitParagraphs(body);
  const labelParts = [
    title,
    ANNOUNCEMENT_TAGS[type].title,
    formatDay(publishedAt),
    isRead ? 'read' : 'unread',
  ];

  return (
    <Card
      label={labelParts.join(', ')}
      onPress={() => navigation.navigate('UpdateDetail', { announcementId: id })}
    >
      <UpdateImage url={imageUrl} />
      <View style={styles.body}>
        <UpdateByline announcement={announcement}>
          {!isRead && <View style={styles.unreadDot} />}
        </UpdateByline>
        <AppText variant="heading" style={[styles.title, isRead && styles.readTitle]}>
          {title}
        </AppText>
        {summary && (
          <AppText variant="caption" color="textMuted" numberOfLines={2}>
            {summary}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.xs, padding: spacing.lg },
  title: { marginTop: spacing.xs },
  readTitle: { fontFamily: fonts.regular },
  unreadDot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.primary },
});
