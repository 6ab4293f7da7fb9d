import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useShareScheme } from '../../hooks/useShareScheme';
import { formatDay } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { convertSavedScheme, describeRemovedZones, describeShades } from '../../utils/schemes';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import { findRoomTemplate } from '../rooms/roomTemplates';
import TextButton from '../TextButton';
import Touchable from '../Touchable';
import SchemeSummary from './SchemeSummary';

/** `onOpen` receives the editor's scheme. `onRename` and `onDelete` receive `savedScheme`. */
export default function SavedSchemeCard({ savedScheme, onOpen, onRename, onDelete }) {
  const isOffline = useIsOffline();
  const shareScheme = useShareScheme();
  const { name, createdAt } = savedScheme;
  const scheme = convertSavedScheme(savedScheme);
  const roomName = findRoomTemplate(scheme.roomId).name;
  const labelParts = [name, roomName, describeShades(scheme.shadesByZone)];
  if (scheme.removedZones.length > 0) labelParts.push(describeRemovedZones(scheme.removedZones));

  return (
    <Card hasDividers>
      <Touchable
        label={labelParts.join(', ')}
        onPress={() => onOpen(scheme)}
        style={styles.content}
      >
        <View style={styles.header}>
          <View style={styles.title}>
            <AppText variant="heading">{name}</AppText>
            <AppText variant="caption" color="textMuted">
              {joinDetails(roomName, formatDay(createdAt))}
            </AppText>
          </View>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </View>
        <SchemeSummary scheme={scheme} />
      </Touchable>
      <View style={styles.actions}>
        <TextButton
          title="Share"
          label={`Share ${name}`}
          icon="share-outline"
          onPress={() => shareScheme({ ...scheme, name })}
        />
        <TextButton
          title="Rename"
          label={`Rename ${name}`}
          icon="create-outline"
          isDisabled={isOffline}
          onPress={() => onRename(savedScheme)}
        />
        <TextButton
          title="Delete"
          label={`Delete ${name}`}
          icon="trash-outline"
          color="textMuted"
          isDisabled={isOffline}
          onPress={() => onDelete(savedScheme)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: spacing.lg,
    rowGap: spacing.xl,
    padding: spacing.md,
  },
});
