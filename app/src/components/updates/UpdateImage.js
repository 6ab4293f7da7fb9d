import { StyleSheet } from 'react-native';
import RemoteImage from '../RemoteImage';

/** Renders nothing for an announcement without a picture. */
export default function UpdateImage({ url, style }) {
  if (!url) return null;
  return <RemoteImage url={url} contentFit="cover" style={[styles.image, style]} />;
}

const styles = StyleSheet.create({
  image: { aspectRatio: 9 / 4 },
});
