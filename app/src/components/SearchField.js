import { MAX_TEXT_LENGTH } from '../constants/limits';
import IconButton from './IconButton';
import InputBox from './InputBox';

export default function SearchField({ placeholder, value, onChangeText, ...inputProps }) {
  return (
    <InputBox
      label={placeholder}
      placeholder={placeholder}
      icon="search-outline"
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_TEXT_LENGTH}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      maxFontSizeMultiplier={1.25}
      accessory={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            size={20}
            color="textMuted"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...inputProps}
    />
  );
}
