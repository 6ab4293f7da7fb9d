import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useShadePrefetch } from '../../hooks/useShade';
import AppText from '../AppText';
import TextButton from '../TextButton';

/** The shade on the selected zone, with the actions that clear it and open its formula. */
export default function ZoneDetails({ zone, shade, onClear }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const prefetchShade = useShadePrefetch();
  const { id: shadeId, name, code, hasFormula } = shade;

  // With the shade's products cached, the Formula screen requests only the price.
  useEffect(() => {
    if (hasFormula && !isOffline) prefetchShade(shadeId);
  }, [prefetchShade, shadeId, hasFormula, isOffline]);

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {name}
        </AppText>
        <AppText variant="caption" color={hasFormula ? 'textMuted' : 'accent'}>
          {hasFormula ? `${code} on ${zone}` : 'Formula not available'}
        </AppText>
      </View>
      <TextButton title="Clear" label={`Clear ${zone}`} color="textMuted" onPress={onClear} />
      {hasFormula ? (
        <TextButton
          title="Formula"
          label={`Formula for ${name}`}
          onPress={() => navigation.navigate('Formula', { shadeId })}
        />
      ) : (
        <TextButton
          title="Similar"
          label={`Similar shades to ${name}`}
          onPress={() => navigation.navigate('ShadeDetail', { shadeId })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  text: { flex: 1 },
});
