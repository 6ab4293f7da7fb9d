import { View } from 'react-native';
import { useIsOffline } from '../hooks/useIsOffline';
import Banner from './Banner';
import SkeletonCards from './SkeletonCards';
import TextButton from './TextButton';

/** QueryContent for one section of a screen: its states take the space of a card. */
export default function InlineQueryContent({
  query,
  subject,
  skeleton = <SkeletonCards count={1} />,
  children,
}) {
  const isOffline = useIsOffline();
  if (query.data !== undefined) return children(query.data);

  if (isOffline) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-offline-outline"
        message={`Connect to the internet to load ${subject}.`}
      />
    );
  }
  if (query.isError) {
    return (
      <Banner tone="danger" icon="alert-circle-outline" message={`Couldn't load ${subject}`}>
        <TextButton title="Try again" color="danger" onPress={() => query.refetch()} />
      </Banner>
    );
  }
  return (
    <View accessible role="progressbar" aria-label={`Loading ${subject}`}>
      {skeleton}
    </View>
  );
}
