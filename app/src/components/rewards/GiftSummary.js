import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useWindowSize } from '../../hooks/useWindowSize';
import { describeStock } from '../../utils/rewards';
import AppText from '../AppText';
import Card from '../Card';
import RemoteImage from '../RemoteImage';
import Tag from '../Tag';
import PointsCost from './PointsCost';

/** The picture is hidden while the keyboard is open, which keeps the quantity below it in view. */
export default function GiftSummary({ gift }) {
  const { formatCount, formatNumber } = useFormatters();
  const { isShort } = useWindowSize();
  const isKeyboardOpen = useKeyboardHeight() > 0;

  return (
    <>
      {!isKeyboardOpen && (
        <Card>
          <RemoteImage
            url={gift.imageUrl}
            placeholderIcon="gift-outline"
            style={isShort ? styles.shortImage : styles.image}
          />
        </Card>
      )}
      <View style={styles.text}>
        <AppText variant={isShort ? 'title' : 'display'} role="heading" maxFontSizeMultiplier={1.5}>
          {gift.name}
        </AppText>
        <View style={styles.costRow}>
          <PointsCost text={`${formatCount(gift.pointsCost, 'point')} each`} variant="heading" />
          <Tag
            title={describeStock(gift.stock, formatNumber)}
            tone={gift.stock === 0 ? 'danger' : 'success'}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 9 / 7 },
  shortImage: { height: 136 },
  text: { gap: spacing.xs },
  costRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
