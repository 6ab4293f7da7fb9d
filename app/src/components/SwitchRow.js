import { Switch } from 'react-native';
import { colors } from '../constants/theme';
import ListRow from './ListRow';

const TRACK_COLORS = { false: colors.borderStrong, true: colors.primary };

export default function SwitchRow({ title, isOn, isDisabled, onChange, ...rowProps }) {
  return (
    <ListRow
      title={title}
      trailing={
        <Switch
          // Switch does not convert aria-label for the native side.
          accessibilityLabel={title}
          value={isOn}
          disabled={isDisabled}
          onValueChange={onChange}
          trackColor={TRACK_COLORS}
          thumbColor={colors.surface}
          activeThumbColor={colors.surface}
        />
      }
      {...rowProps}
    />
  );
}
