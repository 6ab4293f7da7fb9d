import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useWindowSize } from '../../hooks/useWindowSize';
import { splitParagraphs } from '../../utils/paragraphs';
import AppText from '../AppText';
import UpdateByline from './UpdateByline';
import UpdateImage from './UpdateImage';

export default function UpdateArticle({ announcement }) {
  const { isNarrow } = useWindowSize();
  return (
    <>
      <UpdateImage url={announcement.imageUrl} style={styles.image} />
      <UpdateByline announcement={announcement} />
      <AppText variant={isNarrow ? 'title' : 'display'} role="heading" maxFontSizeMultiplier={1.5}>
        {announcement.title}
      </AppText>
      {splitParagraphs(announcement.body).map((paragraph, index) => (
        <AppText key={index} selectable style={styles.paragraph}>
          {paragraph}
        </AppText>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  image: { marginBottom: spacing.xs, borderRadius: radii.card },
  paragraph: { fontSize: 16, lineHeight: 25 },
});
