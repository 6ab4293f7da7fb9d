import SkeletonCards from '../SkeletonCards';
import { TILE_SWATCH_HEIGHT } from './ShadeTile';

export default function ShadeGridSkeleton() {
  return <SkeletonCards count={15} columnCount={3} pictureHeight={TILE_SWATCH_HEIGHT} />;
}
