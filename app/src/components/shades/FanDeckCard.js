import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { buildDeckMosaic } from '../../utils/deckMosaic';
import Card from '../Card';
import Icon from '../Icon';
import ListRow from '../ListRow';

export const MOSAIC_HEIGHT = 78;

export default function FanDeckCard({ fanDeck, onPress }) {
  const { formatCount } = useFormatters();
  const { name, shadeCount, previewHexes } = fanDeck;
  const mosaicRows = useMemo(() => buildDeckMosaic(previewHexes), [previewHexes]);
  const countText = formatCount(shadeCount, 'shade');

  return (
    <Card label={`${name}, ${countText}`} onPress={onPress}>
      <View style={styles.mosaic}>
        {mosaicRows.map((hexes, rowIndex) => (
          <View key={rowIndex} style={styles.mosaicRow}>
            {hexes.map((hex, columnIndex) => (
              <View key={columnIndex} style={[styles.mosaicCell, { backgroundColor: hex }]} />
            ))}
          </View>
        ))}
      </View>
      <ListRow
        title={name}
        subtitle={countText}
        trailing={<Icon name="chevron-forward" size={18} color="textMuted" />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  mosaic: { height: MOSAIC_HEIGHT, backgroundColor: colors.surfaceMuted },
  mosaicRow: { flex: 1, flexDirection: 'row' },
  mosaicCell: { flex: 1 },
});
