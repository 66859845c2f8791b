import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import KeyRound from 'lucide-react-native/icons/key-round';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Schemas } from '../../api';
import type { Tone } from '../../theme';
import { formatTimeAgo, type TimeValue } from '../../utils/formatTime';

/** The status fields that a Source and a MonitoringServer share. */
export type Link = Pick<Schemas['Source'], 'mode' | 'linkStatus' | 'linkIssue' | 'gap' | 'connector' | 'lastPollAt'>;

interface LinkStyle {
  label: string;
  tone: Tone;
  icon: LucideIcon;
}

const STYLES_BY_STATUS: Record<Schemas['LinkStatus'], LinkStyle> = {
  ok: { label: 'OK', tone: 'success', icon: Check },
  degraded: { label: 'Degraded', tone: 'warning', icon: TriangleAlert },
  down: { label: 'Down', tone: 'danger', icon: CircleX },
  unauthorised: { label: 'Unauthorised', tone: 'danger', icon: KeyRound },
};

const SETUP_STYLE: LinkStyle = { label: 'Setting up', tone: 'accent', icon: Clock };

export const MODE_LABELS: Record<Schemas['ServerMode'], string> = { direct: 'Direct', connector: 'Connector' };

function isSettingUp({ linkIssue, gap }: Link): boolean {
  return !gap && (linkIssue?.code === 'first_poll_pending' || linkIssue?.code === 'connector_not_enrolled');
}

export function getLinkStyle(link: Link): LinkStyle {
  return isSettingUp(link) ? SETUP_STYLE : STYLES_BY_STATUS[link.linkStatus];
}

export function needsAttention(link: Link): boolean {
  return link.linkStatus !== 'ok' && !isSettingUp(link);
}

/** "Direct · polled 12 s ago", or the cause when polling cannot start. */
export function describeServer(link: Link, now: TimeValue): string {
  if (link.linkIssue && (link.lastPollAt === null || link.linkStatus === 'unauthorised')) return link.linkIssue.summary;
  const poll = link.lastPollAt === null ? 'not polled yet' : `polled ${formatTimeAgo(link.lastPollAt, now)}`;
  return `${MODE_LABELS[link.mode ?? 'direct']} · ${poll}`;
}

export function describeLastEvent(lastEventAt: string | null, now: TimeValue): string {
  return lastEventAt === null ? 'No events yet' : `Last event ${formatTimeAgo(lastEventAt, now)}`;
}
