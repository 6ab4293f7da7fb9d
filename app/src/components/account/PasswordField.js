import { useState } from 'react';
import IconButton from '../IconButton';
import TextField from '../TextField';

const PASSWORD_RULES = { required: 'Enter your password.' };

export default function PasswordField(fieldProps) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      name="password"
      label="Password"
      rules={PASSWORD_RULES}
      icon="lock-closed-outline"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      accessory={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          size={20}
          color="textMuted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
