import { useNavigation } from '@react-navigation/native';
import { MAX_ADDRESS_COUNT } from '../../constants/limits';
import { useAddresses } from '../../hooks/useAddresses';
import { formatAddress } from '../../utils/format';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import IconTile from '../IconTile';
import InlineQueryContent from '../InlineQueryContent';
import ListRow from '../ListRow';
import Section from '../Section';
import Tag from '../Tag';

export default function AddressSection() {
  const navigation = useNavigation();
  const addressesQuery = useAddresses();
  const isAtLimit = addressesQuery.data?.length >= MAX_ADDRESS_COUNT;

  return (
    <Section title="Delivery addresses">
      <InlineQueryContent query={addressesQuery} subject="your addresses">
        {(addresses) => (
          <Card hasDividers>
            {addresses.map((address) => (
              <ListRow
                key={address.id}
                title={address.label}
                subtitle={formatAddress(address)}
                trailing={
                  <>
                    {address.isDefault && <Tag title="Default" tone="primary" />}
                    <Icon name="chevron-forward" size={18} color="textMuted" />
                  </>
                }
                onPress={() => navigation.navigate('AddressForm', { addressId: address.id })}
              />
            ))}
            {!isAtLimit && (
              <ListRow
                label="Add an address"
                leading={<IconTile icon="add" />}
                title="Add an address"
                titleColor="primary"
                subtitle={addresses.length === 0 && 'You need one to place an order.'}
                trailing={false}
                onPress={() => navigation.navigate('AddressForm')}
              />
            )}
          </Card>
        )}
      </InlineQueryContent>
      {isAtLimit && (
        <AppText
          variant="caption"
          color="textMuted"
        >{`You can keep up to ${MAX_ADDRESS_COUNT} addresses. Delete one to add another.`}</AppText>
      )}
    </Section>
  );
}
