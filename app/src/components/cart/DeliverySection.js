import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useDeliveryAddress } from '../../hooks/useDeliveryAddress';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import Card from '../Card';
import InlineQueryContent from '../InlineQueryContent';
import Section from '../Section';
import AddressRow from './AddressRow';
import NoteRow from './NoteRow';

export default function DeliverySection({ isDisabled, onAddAddress }) {
  const { address, addressesQuery } = useDeliveryAddress();
  useRefetchOnFocus(addressesQuery);

  return (
    <Section title="Deliver to" style={styles.section}>
      <InlineQueryContent query={addressesQuery} subject="your addresses">
        {(addresses) => (
          <Card hasDividers>
            <AddressRow
              address={address}
              addresses={addresses}
              isDisabled={isDisabled}
              onAdd={onAddAddress}
            />
            <NoteRow isDisabled={isDisabled} />
          </Card>
        )}
      </InlineQueryContent>
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.md },
});
