import { ROLE_LABELS } from '../constants/roles';
import { useWindowSize } from '../hooks/useWindowSize';
import { joinDetails } from '../utils/format';
import AppText from './AppText';
import Skeleton from './Skeleton';

const SINGLE_LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.25 };

export default function AccountName({ account, isLoading }) {
  const { isNarrow } = useWindowSize();
  if (isLoading) return <Skeleton width={120} />;

  return (
    <>
      <AppText variant={isNarrow ? 'captionStrong' : 'bodyStrong'} {...SINGLE_LINE_PROPS}>
        {account?.firmName ?? 'Your account'}
      </AppText>
      <AppText variant="caption" color="textMuted" {...SINGLE_LINE_PROPS}>
        {account ? joinDetails(ROLE_LABELS[account.role], account.customerCode) : 'Not loaded yet'}
      </AppText>
    </>
  );
}
