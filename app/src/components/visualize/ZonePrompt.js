import { View } from 'react-native';
import AppText from '../AppText';

/** Replaces ZoneDetails while the selected zone has no shade. */
export default function ZonePrompt({ zone }) {
  return (
    <View>
      <AppText variant="bodyStrong">Choose a shade for the {zone}</AppText>
      <AppText variant="caption" color="textMuted">
        Or tap another part of the room.
      </AppText>
    </View>
  );
}
