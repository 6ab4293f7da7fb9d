import { useAddresses } from '../hooks/useAddresses';
import { useAnnouncements } from '../hooks/useAnnouncements';
import { useCartSync } from '../hooks/useCartSync';
import { useOrderRecovery } from '../hooks/useOrderRecovery';
import { useRecentOrdersPrefetch } from '../hooks/useOrders';
import { useProducts } from '../hooks/useProducts';
import { usePushHandling } from '../hooks/usePushHandling';
import { useRedemptionRecovery } from '../hooks/useRedemptionRecovery';
import { useSavedFormulas } from '../hooks/useSavedFormulas';
import { useSavedSchemes } from '../hooks/useSavedSchemes';
import { useShadeCatalogue } from '../hooks/useShadeCatalogue';

/** The work that runs for as long as an account is signed in, whichever screen is open. */
export default function BackgroundTasks() {
  // Observing these queries keeps them current on the phone, for use offline.
  useShadeCatalogue();
  useProducts();
  useAddresses();
  useAnnouncements();
  useSavedFormulas();
  useSavedSchemes();
  useRecentOrdersPrefetch();

  useCartSync();
  useOrderRecovery();
  useRedemptionRecovery();
  usePushHandling();
  return null;
}
