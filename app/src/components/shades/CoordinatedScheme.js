import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { buildCoordinatedScheme } from '../../utils/relatedShades';
import { EMPTY_SCHEME, describeShades } from '../../utils/schemes';
import Card from '../Card';
import Icon from '../Icon';
import ListRow from '../ListRow';
import Section from '../Section';
import SchemeSummary from '../visualize/SchemeSummary';

/** A room with `shade` on its walls and a matching trim and ceiling, which `onPress` receives. */
export default function CoordinatedScheme({ shades, shade, onPress }) {
  const shadesByZone = useMemo(() => buildCoordinatedScheme(shades, shade), [shades, shade]);
  if (!shadesByZone) return null;

  return (
    <Section title="Coordinated scheme">
      <Card
        hasDividers
        label={`See it in a room: ${describeShades(shadesByZone)}`}
        onPress={() => onPress(shadesByZone)}
      >
        <View style={styles.summary}>
          <SchemeSummary scheme={{ ...EMPTY_SCHEME, shadesByZone }} />
        </View>
        <ListRow
          title="See it in a room"
          titleColor="primary"
          trailing={<Icon name="chevron-forward" size={18} color="primary" />}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.md },
});
