import { useIsOffline } from '../../hooks/useIsOffline';
import Banner from '../Banner';
import TextButton from '../TextButton';

/** Warns that a search covers only some of the decks. Renders nothing otherwise. */
export default function PartialCatalogueBanner({ catalogue }) {
  const isOffline = useIsOffline();
  if (catalogue.isComplete || !catalogue.data) return null;
  return (
    <Banner
      tone="accent"
      icon="information-circle-outline"
      message="Some decks haven't loaded yet, so shades may be missing."
    >
      {catalogue.isError && !isOffline && (
        <TextButton title="Try again" color="accent" onPress={catalogue.refetch} />
      )}
    </Banner>
  );
}
