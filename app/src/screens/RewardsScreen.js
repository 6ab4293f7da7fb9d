import GiftGrid from '../components/rewards/GiftGrid';
import PointsBalanceCard from '../components/rewards/PointsBalanceCard';
import PointsStatement from '../components/rewards/PointsStatement';
import RedemptionHistory from '../components/rewards/RedemptionHistory';
import Screen from '../components/Screen';
import SegmentedControl from '../components/SegmentedControl';
import StackHeader from '../components/StackHeader';
import Toolbar from '../components/Toolbar';

const SECTIONS = [
  { value: 'gifts', title: 'Gifts' },
  { value: 'history', title: 'History' },
  { value: 'statement', title: 'Statement' },
];

export default function RewardsScreen({ navigation, route }) {
  const { section = 'gifts', redemptionId } = route.params ?? {};

  function selectSection(nextSection) {
    navigation.replaceParams({ section: nextSection });
  }

  function renderSection() {
    if (section === 'statement') return <PointsStatement />;
    if (section === 'history') {
      return (
        <RedemptionHistory
          highlightedId={redemptionId}
          onBrowseGifts={() => selectSection('gifts')}
        />
      );
    }
    return <GiftGrid />;
  }

  return (
    <Screen header={<StackHeader title="Rewards" />} offlineMessage="Connect to redeem a gift.">
      <Toolbar>
        <PointsBalanceCard />
        <SegmentedControl
          label="Rewards section"
          options={SECTIONS}
          value={section}
          onChange={selectSection}
        />
      </Toolbar>
      {renderSection()}
    </Screen>
  );
}
