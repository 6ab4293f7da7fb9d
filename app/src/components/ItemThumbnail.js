import { radii } from '../constants/theme';
import RemoteImage from './RemoteImage';
import Swatch from './Swatch';

/** The shade of a tinted item, or the picture of an untinted product. */
export default function ItemThumbnail({ shadeHex, imageUrl, size = 48 }) {
  if (shadeHex) return <Swatch hex={shadeHex} size={size} />;
  return (
    <RemoteImage
      url={imageUrl}
      placeholderIcon="color-fill-outline"
      style={{ width: size, height: size, borderRadius: radii.input }}
    />
  );
}
