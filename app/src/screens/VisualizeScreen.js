import Screen from '../components/Screen';
import ComparisonActions from '../components/visualize/ComparisonActions';
import DeckBrowserHeader from '../components/visualize/DeckBrowserHeader';
import SavedSchemeList from '../components/visualize/SavedSchemeList';
import SchemeActions from '../components/visualize/SchemeActions';
import SchemeEditor from '../components/visualize/SchemeEditor';
import VisualizeHeader from '../components/visualize/VisualizeHeader';
import { useSchemeEditor } from '../hooks/useSchemeEditor';
import { useFanDeck } from '../hooks/useShadeCatalogue';
import { useWindowSize } from '../hooks/useWindowSize';

function renderFooter(editor) {
  if (editor.isBrowsing || editor.mode === 'saved') return null;
  if (editor.mode === 'compare') {
    return <ComparisonActions comparison={editor.comparison} onKeep={editor.keepSide} />;
  }
  return <SchemeActions scheme={editor.scheme} onSaved={editor.finishSave} />;
}

export default function VisualizeScreen() {
  const editor = useSchemeEditor();
  const { isShort } = useWindowSize();
  const fanDeck = useFanDeck(editor.fanDeckId);

  const header = editor.isBrowsing ? (
    <DeckBrowserHeader
      zone={editor.zone}
      fanDeck={fanDeck}
      onFanDeckChange={editor.selectFanDeck}
      onDone={editor.stopBrowsing}
    />
  ) : (
    <VisualizeHeader mode={editor.mode} onModeChange={editor.selectMode} />
  );

  return (
    <Screen
      header={header}
      footer={renderFooter(editor)}
      offlineMessage={isShort ? null : 'You can still paint. Connect to save changes.'}
    >
      {editor.mode === 'saved' ? (
        <SavedSchemeList
          onOpen={editor.openScheme}
          onStartPainting={() => editor.selectMode('paint')}
        />
      ) : (
        <SchemeEditor editor={editor} fanDeckId={fanDeck?.id} />
      )}
    </Screen>
  );
}
