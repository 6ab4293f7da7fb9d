import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { getZoneHexes } from '../../utils/schemes';
import AppText from '../AppText';
import Icon from '../Icon';
import RoomDrawing from '../rooms/RoomDrawing';
import { ROOM_TEMPLATES } from '../rooms/roomTemplates';
import Sheet from '../Sheet';
import OptionCard from './OptionCard';

/** Every room, painted in the current scheme. */
export default function RoomPickerSheet({ scheme, onChange, onClose }) {
  const zoneHexes = getZoneHexes(scheme.shadesByZone);
  return (
    <Sheet title="Choose a room" onClose={onClose}>
      <View role="radiogroup" aria-label="Room" style={styles.grid}>
        {ROOM_TEMPLATES.map(({ id, name }) => (
          <OptionCard
            key={id}
            label={name}
            isSelected={id === scheme.roomId}
            onPress={() => onChange(id)}
            style={styles.option}
          >
            <RoomDrawing roomId={id} zoneHexes={zoneHexes} />
            <View style={styles.caption}>
              <AppText variant="control" style={styles.name}>
                {name}
              </AppText>
              {id === scheme.roomId && <Icon name="checkmark-circle" size={17} color="primary" />}
            </View>
          </OptionCard>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexBasis: '40%', flexGrow: 1 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  name: { flex: 1 },
});
