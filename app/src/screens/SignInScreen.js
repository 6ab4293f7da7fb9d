import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Button from '../components/Button';
import ErrorBanner from '../components/ErrorBanner';
import IconButton from '../components/IconButton';
import Logo from '../components/Logo';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import TextButton from '../components/TextButton';
import TextField from '../components/TextField';
import { spacing } from '../constants/theme';
import { useServices } from '../context/ServicesContext';

export default function SignInScreen({ navigation }) {
  const { session } = useServices();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { control, handleSubmit } = useForm({ defaultValues: { email: '', password: '' } });
  const signIn = useMutation({ mutationFn: session.signIn });
  const submitForm = handleSubmit((credentials) => signIn.mutate(credentials));

  return (
    <Screen offlineMessage="Connect to sign in.">
      <ScrollContent>
        <View style={styles.brand}>
          <Logo width={220} />
          <AppText variant="hero" color="primary" role="heading">
            Tintwell
          </AppText>
          <AppText color="textMuted" align="center">
            Formulas, stock and orders for the paint trade
          </AppText>
        </View>
        <ErrorBanner error={signIn.error} />
        <TextField
          control={control}
          name="email"
          label="E-mail"
          icon="mail-outline"
          placeholder="you@yourfirm.com"
        />
        <TextField
          control={control}
          name="password"
          label="Password"
          icon="lock-closed-outline"
          secureTextEntry={!isPasswordVisible}
          accessory={
            <IconButton
              icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
              label={isPasswordVisible ? 'Hide password' : 'Show password'}
              size={20}
              color="textMuted"
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          }
        />
        <TextButton
          title="Forgot password"
          onPress={() => navigation.navigate('ForgotPassword')}
          style={styles.forgot}
        />
        <Button title="Sign in" isLoading={signIn.isPending} onPress={submitForm} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingVertical: spacing.xxl },
  forgot: { alignSelf: 'flex-end' },
});
