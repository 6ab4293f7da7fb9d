import { useForm } from 'react-hook-form';
import EmailField from '../components/account/EmailField';
import AppText from '../components/AppText';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import ErrorBanner from '../components/ErrorBanner';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import StackHeader from '../components/StackHeader';
import { useFormSubmit } from '../hooks/useFormSubmit';
import { useIsOffline } from '../hooks/useIsOffline';
import { useRequestPasswordReset } from '../hooks/useSession';

export default function ForgotPasswordScreen({ navigation, route }) {
  const isOffline = useIsOffline();
  const resetRequest = useRequestPasswordReset();
  const { control, handleSubmit } = useForm({ defaultValues: { email: route.params.email } });
  const submitForm = useFormSubmit(handleSubmit, ({ email }) =>
    resetRequest.mutateAsync(email.trim()),
  );
  const header = <StackHeader title="Forgot password" />;

  if (resetRequest.isSuccess) {
    return (
      <Screen
        // Remounting restarts the DoubleTapGuard of the footer.
        key="sent"
        header={header}
        footer={
          <>
            <Button title="Back to sign in" onPress={navigation.goBack} />
            <Button title="Use another e-mail" variant="secondary" onPress={resetRequest.reset} />
          </>
        }
      >
        <ScrollContent>
          <EmptyState
            icon="mail-open-outline"
            tone="success"
            title="Check your e-mail"
            message={`If ${resetRequest.variables} has an account, a link is on its way. It works once, for an hour.`}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      offlineMessage="Connect to get your link."
      footer={
        <Button
          title="Send link"
          isDisabled={isOffline}
          isLoading={resetRequest.isPending}
          onPress={submitForm}
        />
      }
    >
      <ScrollContent>
        <AppText variant="title" role="heading">
          Set a new password
        </AppText>
        <AppText color="textMuted">
          Enter the e-mail you sign in with, and we will send you a link.
        </AppText>
        <EmailField control={control} enterKeyHint="send" onSubmitEditing={submitForm} />
        <ErrorBanner error={resetRequest.error} />
      </ScrollContent>
    </Screen>
  );
}
