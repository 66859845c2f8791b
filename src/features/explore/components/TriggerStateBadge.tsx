import Check from 'lucide-react-native/icons/check';
import type { ComponentProps } from 'react';

import { StatusBadge } from '../../../components/StatusBadge';
import type { Trigger } from '../types';

const STATE_BADGES: Record<Trigger['state'], ComponentProps<typeof StatusBadge>> = {
  problem: { label: 'Problem', tone: 'danger' },
  ok: { label: 'OK', tone: 'success', icon: Check },
  unknown: { label: 'Unknown', tone: 'warning' },
  disabled: { label: 'Disabled' },
};

export function TriggerStateBadge({ trigger }: { trigger: Trigger }) {
  return <StatusBadge {...STATE_BADGES[trigger.state]} />;
}
