import { useShadeColumnCount } from '../../hooks/useShadeColumnCount';
import SkeletonCards from '../SkeletonCards';
import { TILE_SWATCH_HEIGHT } from './ShadeTile';

export default function ShadeGridSkeleton() {
  const columnCount = useShadeColumnCount();
  return <SkeletonCards count={15} columnCount={columnCount} pictureHeight={TILE_SWATCH_HEIGHT} />;
}
