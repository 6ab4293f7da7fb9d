import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useIsShortWithKeyboard } from '../../hooks/useIsShortWithKeyboard';
import { useFanDecks } from '../../hooks/useShadeCatalogue';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import ListRow from '../ListRow';
import Sheet from '../Sheet';
import TextButton from '../TextButton';
import Touchable from '../Touchable';

const ALL_DECKS_OPTION = { id: null, name: 'All fan decks' };

/** Replaces the tab's header while browsing: the choice of fan deck, and Done. */
export default function DeckBrowserHeader({ zone, fanDeck, onFanDeckChange, onDone }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: fanDecks = [] } = useFanDecks();
  const isShortWithKeyboard = useIsShortWithKeyboard();
  useAndroidBack(onDone);
  const selectedOption = fanDeck ?? ALL_DECKS_OPTION;

  function handleOptionPress(option) {
    setIsSheetOpen(false);
    onFanDeckChange(option.id);
  }

  // The room, the search field and its results need the remaining height.
  if (isShortWithKeyboard) return null;
  return (
    <View style={styles.header}>
      <Touchable
        label={`${selectedOption.name}, change fan deck`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.deckButton}
      >
        <View style={styles.titleRow}>
          <AppText variant="heading" numberOfLines={1} style={styles.title}>
            {selectedOption.name}
          </AppText>
          <Icon name="chevron-down" size={17} />
        </View>
        <AppText variant="caption" color="textMuted">
          Tap a shade for the {zone}
        </AppText>
      </Touchable>
      <TextButton title="Done" onPress={onDone} />
      {isSheetOpen && (
        <Sheet title="Choose a fan deck" onClose={() => setIsSheetOpen(false)}>
          <Card hasDividers role="radiogroup" aria-label="Fan deck">
            {[ALL_DECKS_OPTION, ...fanDecks].map((option) => (
              <ListRow
                key={String(option.id)}
                role="radio"
                label={option.name}
                aria-checked={option === selectedOption}
                title={option.name}
                trailing={option === selectedOption && <Icon name="checkmark" color="primary" />}
                onPress={() => handleOptionPress(option)}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  deckButton: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
});
