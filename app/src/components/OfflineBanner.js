import { useIsOffline } from '../hooks/useIsOffline';
import Banner from './Banner';

/** Renders nothing while online. */
export default function OfflineBanner({ message = 'Showing what was last loaded.', style }) {
  if (!useIsOffline()) return null;
  return (
    <Banner
      tone="inverse"
      icon="cloud-offline-outline"
      title="You're offline"
      message={message}
      style={style}
    />
  );
}
