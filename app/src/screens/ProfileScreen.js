import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import AddressSection from '../components/account/AddressSection';
import TradeAccountSection from '../components/account/TradeAccountSection';
import Button from '../components/Button';
import ErrorBanner from '../components/ErrorBanner';
import QueryContent from '../components/QueryContent';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import SkeletonCards from '../components/SkeletonCards';
import StackHeader from '../components/StackHeader';
import TextFieldSequence from '../components/TextFieldSequence';
import UnsavedChangesGuard from '../components/UnsavedChangesGuard';
import { spacing } from '../constants/theme';
import { useToast } from '../context/ToastContext';
import { useAccount, useUpdateAccount } from '../hooks/useAccount';
import { useFormSubmit } from '../hooks/useFormSubmit';
import { useIsOffline } from '../hooks/useIsOffline';
import { PHONE_RULES, createTextRules } from '../utils/formRules';

const PROFILE_FIELDS = [
  {
    name: 'contactName',
    label: 'Your name',
    autoCapitalize: 'words',
    autoComplete: 'name',
    rules: createTextRules({ requiredMessage: 'Enter your name.' }),
  },
  {
    name: 'firmName',
    label: 'Firm',
    autoCapitalize: 'words',
    // Android has no autofill hint for an organization.
    textContentType: 'organizationName',
    rules: createTextRules({ requiredMessage: "Enter your firm's name." }),
  },
  { name: 'phone', label: 'Phone', inputMode: 'tel', autoComplete: 'tel', rules: PHONE_RULES },
];

function getProfileValues({ contactName = '', firmName = '', phone = '' } = {}) {
  return { contactName, firmName, phone };
}

export default function ProfileScreen() {
  const accountQuery = useAccount();
  const updateMutation = useUpdateAccount();
  const isOffline = useIsOffline();
  const showToast = useToast();
  // keepDirtyValues stops a refetch of the account from overwriting what is being typed.
  const form = useForm({
    values: getProfileValues(accountQuery.data),
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty, dirtyFields } = form.formState;

  const submitForm = useFormSubmit(form.handleSubmit, async (values) => {
    if (!isDirty) return;
    // An unedited field is omitted, because it may have changed on the server.
    const editedEntries = Object.entries(values).filter(([name]) => dirtyFields[name]);
    const account = await updateMutation.mutateAsync(Object.fromEntries(editedEntries));
    form.reset(getProfileValues(account), { keepDirtyValues: false });
    showToast('Profile saved');
  });

  return (
    <Screen
      header={<StackHeader title="Profile" />}
      offlineMessage="Connect to make changes."
      footer={
        isDirty && (
          <>
            <ErrorBanner error={updateMutation.error} />
            <Button
              title="Save changes"
              isDisabled={isOffline}
              isLoading={updateMutation.isPending}
              onPress={submitForm}
            />
          </>
        )
      }
    >
      <QueryContent
        query={accountQuery}
        subject="your profile"
        skeleton={<SkeletonCards count={5} />}
      >
        {(account) => (
          <ScrollContent contentStyle={styles.content}>
            <TextFieldSequence form={form} fields={PROFILE_FIELDS} onSubmit={submitForm} />
            <AddressSection />
            <TradeAccountSection account={account} />
          </ScrollContent>
        )}
      </QueryContent>
      <UnsavedChangesGuard hasChanges={isDirty} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
