import { useNavigation } from '@react-navigation/native';
import { formatFullDate } from '../../utils/dates';
import Card from '../Card';
import IconTile from '../IconTile';
import ListRow from '../ListRow';

/** Names the saved formula that the screen was opened from, and leads to its dated recipe. */
export default function SavedFormulaLink({ savedFormula }) {
  const navigation = useNavigation();
  return (
    <Card>
      <ListRow
        leading={<IconTile icon="bookmark" />}
        title={savedFormula.label ?? 'Saved formula'}
        subtitle={`Recipe saved on ${formatFullDate(savedFormula.createdAt)}`}
        onPress={() => navigation.navigate('SavedRecipe', { savedFormulaId: savedFormula.id })}
      />
    </Card>
  );
}
