import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useToast } from '../../context/ToastContext';
import { useDeleteAddress, useSaveAddress } from '../../hooks/useAddresses';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOffline } from '../../hooks/useIsOffline';
import { createTextRules } from '../../utils/formRules';
import Button from '../Button';
import Card from '../Card';
import ErrorBanner from '../ErrorBanner';
import IconButton from '../IconButton';
import Screen from '../Screen';
import ScrollContent from '../ScrollContent';
import StackHeader from '../StackHeader';
import SwitchRow from '../SwitchRow';
import TextFieldSequence from '../TextFieldSequence';
import UnsavedChangesGuard from '../UnsavedChangesGuard';
import DeleteAddressDialog from './DeleteAddressDialog';

const ADDRESS_FIELDS = [
  {
    name: 'label',
    label: 'Name of this address',
    placeholder: 'Main shop, godown or site',
    rules: createTextRules({ requiredMessage: 'Give this address a name.' }),
  },
  {
    name: 'lines',
    label: 'Street address',
    autoCapitalize: 'words',
    autoComplete: 'street-address',
    rules: createTextRules({ requiredMessage: 'Enter the street address.' }),
  },
  {
    name: 'city',
    label: 'Town or city',
    autoCapitalize: 'words',
    autoComplete: 'postal-address-locality',
    textContentType: 'addressCity',
    rules: createTextRules({ requiredMessage: 'Enter the town or city.' }),
  },
  {
    name: 'postcode',
    label: 'Postcode',
    autoCapitalize: 'characters',
    autoComplete: 'postal-code',
    rules: createTextRules({ requiredMessage: 'Enter the postcode.' }),
  },
];

/** Edits `address`, which is new when it has no id. */
export default function AddressForm({ address, onSaved }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const showToast = useToast();
  const saveMutation = useSaveAddress();
  const deleteMutation = useDeleteAddress();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const form = useForm({ defaultValues: address });
  const { field: defaultField } = useController({ control: form.control, name: 'isDefault' });
  const submitForm = useFormSubmit(form.handleSubmit, (values) =>
    saveMutation.mutateAsync(values, { onSuccess: onSaved }),
  );

  // Leave in an effect, after the guard below has rendered without changes.
  const isFinished = saveMutation.isSuccess || deleteMutation.isSuccess;
  useEffect(() => {
    if (!isFinished) return;
    showToast(deleteMutation.isSuccess ? 'Address deleted' : 'Address saved');
    navigation.goBack();
  }, [isFinished, deleteMutation.isSuccess, navigation, showToast]);

  return (
    <Screen
      header={
        <StackHeader title={address.id ? 'Edit address' : 'New address'}>
          {address.id && (
            <IconButton
              icon="trash-outline"
              label="Delete address"
              size={22}
              isDisabled={isOffline}
              onPress={() => setIsDeleteOpen(true)}
            />
          )}
        </StackHeader>
      }
      offlineMessage="Connect to save this address."
      footer={
        <>
          <ErrorBanner error={saveMutation.error} />
          <Button
            title="Save address"
            isDisabled={isOffline}
            isLoading={saveMutation.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollContent>
        <TextFieldSequence form={form} fields={ADDRESS_FIELDS} onSubmit={submitForm} />
        <Card>
          <SwitchRow
            title="Default address"
            subtitle={
              address.isDefault
                ? 'It stays the default until you choose another.'
                : 'Orders go here unless you choose another.'
            }
            isOn={defaultField.value}
            isDisabled={address.isDefault}
            onChange={defaultField.onChange}
          />
        </Card>
      </ScrollContent>
      {isDeleteOpen && !isFinished && (
        <DeleteAddressDialog
          address={address}
          deleteMutation={deleteMutation}
          onClose={() => setIsDeleteOpen(false)}
        />
      )}
      <UnsavedChangesGuard hasChanges={form.formState.isDirty && !isFinished} />
    </Screen>
  );
}
