import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { AppText } from '../../../components/AppText';
import { FieldError } from '../../../components/FieldError';
import { getSeverityAppearance } from '../../../components/severity';
import { Column } from '../../../components/Stack';
import { StatusBadge } from '../../../components/StatusBadge';
import type { HistoryEntry, Incident } from '../types';
import type { HistoryItem } from './HistoryRow';

const ACTION_STYLES = {
  ack: { icon: Check, tone: 'success', verb: 'acknowledged' },
  unack: { icon: Undo2, tone: 'warning', verb: 'unacknowledged' },
  message: { icon: MessageSquare, tone: 'accent', verb: 'added a message' },
  close: { icon: CircleX, tone: 'violet', verb: 'closed it' },
} as const;

function SeverityName({ severity }: { severity: number }) {
  const { label, tone } = getSeverityAppearance(severity);
  return (
    <AppText variant="labelStrong" tone={tone}>
      {label}
    </AppText>
  );
}

function getActionStyle({ action, oldSeverity = 0, newSeverity = 0 }: HistoryEntry) {
  if (action !== 'severity_change') return ACTION_STYLES[action];
  const isRaised = newSeverity > oldSeverity;
  return {
    icon: isRaised ? ArrowUp : ArrowDown,
    tone: getSeverityAppearance(newSeverity).tone,
    verb: (
      <>
        {isRaised ? 'raised' : 'lowered'} it to <SeverityName severity={newSeverity} />
      </>
    ),
  };
}

function renderSyncStatus({ syncStatus, failureReason }: HistoryEntry) {
  if (syncStatus === 'synced') return undefined;
  if (syncStatus === 'pending') return <StatusBadge label="Not yet in Zabbix" icon={Clock} />;
  return (
    <Column fill>
      <FieldError message={`Undone. ${failureReason ?? 'Zabbix refused it.'}`} />
    </Column>
  );
}

export function createEntryItem(entry: HistoryEntry, currentUserId: string): HistoryItem {
  const { icon, tone, verb } = getActionStyle(entry);
  return {
    key: entry.id,
    at: entry.at,
    icon,
    tone: entry.syncStatus === 'failed' ? 'neutral' : tone,
    title: (
      <>
        <AppText variant="labelStrong">{entry.userId === currentUserId ? 'You' : entry.authorName}</AppText> {verb}
      </>
    ),
    message: entry.message,
    status: renderSyncStatus(entry),
  };
}

export function createPendingItem(
  action: 'ack' | 'message',
  { id, createdAt, payload }: { id: string; createdAt: string; payload: { message: string } },
): HistoryItem {
  const { icon, verb } = ACTION_STYLES[action];
  return {
    key: id,
    at: createdAt,
    icon,
    tone: 'neutral',
    title: (
      <>
        <AppText variant="labelStrong">You</AppText> {verb}
      </>
    ),
    message: payload.message,
    status: <StatusBadge label="Pending" icon={Clock} />,
  };
}

export function createStartItem({ startedAt, initialSeverity }: Incident): HistoryItem {
  const { icon, tone } = getSeverityAppearance(initialSeverity);
  const title = (
    <>
      Problem started as <SeverityName severity={initialSeverity} />
    </>
  );
  return { key: 'start', at: startedAt, icon, tone, title };
}

export function createResolutionItem(resolvedAt: string): HistoryItem {
  return { key: 'resolution', at: resolvedAt, icon: CircleCheck, tone: 'success', title: 'Problem resolved' };
}
