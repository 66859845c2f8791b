import { View } from 'react-native';

import { StatusBanner } from '../../../components/StatusBanner';
import { spacing } from '../../../theme';
import { formatTimestamp } from '../../../utils/formatTime';
import { getLinkStyle, type Link } from '../linkStatus';

export const BANNER_IN_CARD = { marginHorizontal: spacing.lg, marginBottom: spacing.lg };

/** Explains, under a row in a card, why a link is not OK. A silent connector has its own row. */
export function LinkIssueBanner({ link }: { link: Link }) {
  if (!link.linkIssue || link.connector?.isSilent) return null;
  const { tone, icon } = getLinkStyle(link);
  const { summary, detail } = link.linkIssue;
  const gapNotice = link.gap ? ` Incidents since ${formatTimestamp(link.gap.since)} may be missing.` : '';
  return (
    <View style={BANNER_IN_CARD}>
      <StatusBanner tone={tone} icon={icon} title={summary} detail={detail + gapNotice} />
    </View>
  );
}
