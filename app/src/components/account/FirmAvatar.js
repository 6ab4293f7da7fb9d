import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import AppText from '../AppText';
import Icon from '../Icon';

function getInitials(firmName) {
  const nameTokens = firmName.match(/[\p{L}\p{N}]\S*/gu) ?? [];
  return nameTokens
    .slice(0, 2)
    .map(([firstCharacter]) => firstCharacter.toUpperCase())
    .join('');
}

export default function FirmAvatar({ firmName = '' }) {
  const initials = getInitials(firmName);
  return (
    <View aria-hidden style={styles.avatar}>
      {initials ? (
        <AppText variant="title" color="textInverse" maxFontSizeMultiplier={1}>
          {initials}
        </AppText>
      ) : (
        <Icon name="storefront" size={24} color="textInverse" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
