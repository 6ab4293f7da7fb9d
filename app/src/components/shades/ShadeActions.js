import { useIsOffline } from '../../hooks/useIsOffline';
import { useWindowSize } from '../../hooks/useWindowSize';
import Button from '../Button';
import ButtonRow from '../ButtonRow';

export default function ShadeActions({ hasFormula, onVisualize, onGenerateFormula }) {
  const isOffline = useIsOffline();
  const { isNarrow } = useWindowSize();
  return (
    <ButtonRow>
      <Button title="Visualize" variant="secondary" onPress={onVisualize} />
      <Button
        title="Generate formula"
        icon={isNarrow ? undefined : 'flask-outline'}
        isDisabled={!hasFormula || isOffline}
        onPress={onGenerateFormula}
      />
    </ButtonRow>
  );
}
