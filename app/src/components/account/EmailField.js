import { EMAIL_RULES } from '../../utils/formRules';
import TextField from '../TextField';

export default function EmailField(fieldProps) {
  return (
    <TextField
      name="email"
      label="E-mail"
      rules={EMAIL_RULES}
      icon="mail-outline"
      placeholder="you@yourfirm.com"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="username"
      {...fieldProps}
    />
  );
}
