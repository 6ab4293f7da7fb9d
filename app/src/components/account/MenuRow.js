import IconTile from '../IconTile';
import ListRow from '../ListRow';

export default function MenuRow({ icon, tone, title, value, subtitle, onPress }) {
  return (
    <ListRow
      label={[title, subtitle, value].filter(Boolean).join(', ')}
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      titleVariant="bodyMedium"
      titleColor={tone}
      subtitle={subtitle}
      value={value}
      onPress={onPress}
    />
  );
}
