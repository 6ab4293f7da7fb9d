import { View } from 'react-native';
import { colors, radii } from '../constants/theme';

/** One grey block in the shape of content that is loading. */
export default function Skeleton({ width, height = 14, radius = radii.tag, style }) {
  return (
    <View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.border, opacity: 0.6 },
        style,
      ]}
    />
  );
}
