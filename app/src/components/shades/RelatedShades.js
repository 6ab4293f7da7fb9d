import { useDeferredValue } from 'react';
import { useShadeCatalogue } from '../../hooks/useShadeCatalogue';
import { useShadeIndex } from '../../hooks/useShadeIndex';
import { labIndex } from '../../utils/nearestShades';
import CoordinatedScheme from './CoordinatedScheme';
import SimilarShades from './SimilarShades';

/** The sections that scan the catalogue. They render after the screen's first frame. */
export default function RelatedShades({ shade, onSchemePress }) {
  const { data: shades } = useShadeCatalogue();
  const isIndexed = useShadeIndex(labIndex, shades);
  const indexedShades = useDeferredValue(isIndexed ? shades : null, null);
  if (!indexedShades) return null;

  return (
    <>
      <SimilarShades shades={indexedShades} shade={shade} />
      <CoordinatedScheme shades={indexedShades} shade={shade} onPress={onSchemePress} />
    </>
  );
}
