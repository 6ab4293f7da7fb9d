import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { describeStock } from '../../utils/rewards';
import AppText from '../AppText';
import Card from '../Card';
import RemoteImage from '../RemoteImage';
import PointsCost from './PointsCost';

export default function GiftCard({ gift }) {
  const navigation = useNavigation();
  const { formatCount, formatNumber } = useFormatters();
  const costText = formatCount(gift.pointsCost, 'point');
  const stockText = describeStock(gift.stock, formatNumber);

  return (
    <Card
      label={`${gift.name}, ${costText}, ${stockText}`}
      onPress={() => navigation.navigate('GiftDetail', { giftId: gift.id })}
      style={styles.card}
    >
      <RemoteImage url={gift.imageUrl} placeholderIcon="gift-outline" style={styles.image} />
      <View style={styles.body}>
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {gift.name}
        </AppText>
        <PointsCost text={costText} variant="bodyStrong" />
        <AppText variant="caption" color={gift.stock === 0 ? 'danger' : 'textMuted'}>
          {stockText}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  image: { aspectRatio: 6 / 5 },
  body: { flexGrow: 1, gap: 2, padding: spacing.md },
  name: { marginBottom: 'auto' },
});
