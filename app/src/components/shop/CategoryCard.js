import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_TINTS } from '../../constants/categoryTints';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import AppText from '../AppText';
import Card from '../Card';
import RemoteImage from '../RemoteImage';

export const CATEGORY_PICTURE_HEIGHT = 122;

export default function CategoryCard({ category, index }) {
  const navigation = useNavigation();
  const { formatCount } = useFormatters();
  const countText = formatCount(category.productCount, 'product');
  const backgroundColor = CATEGORY_TINTS[index % CATEGORY_TINTS.length];

  return (
    <Card
      label={`${category.name}, ${countText}`}
      onPress={() => navigation.navigate('Products', { category: category.name })}
      style={styles.card}
    >
      <RemoteImage
        url={category.imageUrl}
        placeholderIcon="color-fill-outline"
        style={[styles.picture, { backgroundColor }]}
      />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{category.name}</AppText>
        <AppText variant="caption" color="textMuted">
          {countText}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  picture: { height: CATEGORY_PICTURE_HEIGHT, padding: spacing.sm },
  text: { paddingHorizontal: 14, paddingVertical: 10 },
});
