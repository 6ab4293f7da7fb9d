import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import BrandHeader from '../components/account/BrandHeader';
import EmailField from '../components/account/EmailField';
import PasswordField from '../components/account/PasswordField';
import SignInNotice from '../components/account/SignInNotice';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import TextButton from '../components/TextButton';
import { spacing } from '../constants/theme';
import { useFormSubmit } from '../hooks/useFormSubmit';
import { useIsOffline } from '../hooks/useIsOffline';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { useSignIn } from '../hooks/useSession';
import { useWindowSize } from '../hooks/useWindowSize';

export default function SignInScreen({ navigation }) {
  const isOffline = useIsOffline();
  const { isShort } = useWindowSize();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const signIn = useSignIn();
  const { control, getValues, handleSubmit, setFocus } = useForm({
    defaultValues: { email: '', password: '' },
  });
  const submitForm = useFormSubmit(handleSubmit, signIn.mutateAsync);

  const submitButton = (
    <Button
      title="Sign in"
      isDisabled={isOffline}
      isLoading={signIn.isPending}
      onPress={submitForm}
    />
  );

  return (
    <Screen offlineMessage="Connect to sign in." footer={isKeyboardOpen && submitButton}>
      <ScrollContent contentStyle={styles.content}>
        <BrandHeader isCompact={isShort || isKeyboardOpen} />
        <SignInNotice error={signIn.error} />
        <EmailField
          control={control}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField control={control} enterKeyHint="go" onSubmitEditing={submitForm} />
        <TextButton
          title="Forgot password"
          onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
          style={styles.forgotPassword}
        />
        {!isKeyboardOpen && submitButton}
        <AppText variant="caption" color="textMuted" align="center">
          No account yet? Your sales office sets one up for you.
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.lg },
  forgotPassword: { alignSelf: 'flex-end' },
});
