import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import BellMinus from 'lucide-react-native/icons/bell-minus';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Siren from 'lucide-react-native/icons/siren';

import type { AlertTone } from '../../services/alerts';
import type { Tone } from '../../theme';
import type { Urgency } from './types';

interface UrgencyStyle {
  label: string;
  effect: string;
  icon: LucideIcon;
  colorTone: Tone;
  defaultTone: AlertTone;
}

/** In ascending order. */
export const URGENCY_STYLES: Record<Urgency, UrgencyStyle> = {
  low: { label: 'Low', effect: 'Arrives silently.', icon: BellMinus, colorTone: 'teal', defaultTone: 'drop' },
  normal: {
    label: 'Normal',
    effect: 'Rings unless your phone is silenced.',
    icon: Bell,
    colorTone: 'accent',
    defaultTone: 'chime',
  },
  high: {
    label: 'High',
    effect: 'Time-sensitive: shown at once, over other apps.',
    icon: BellRing,
    colorTone: 'warning',
    defaultTone: 'pulse',
  },
  critical: {
    label: 'Critical',
    effect: 'Rings through Do Not Disturb, if you allow it.',
    icon: Siren,
    colorTone: 'danger',
    defaultTone: 'siren',
  },
};

export const URGENCIES = Object.keys(URGENCY_STYLES) as Urgency[];

export function exceedsUrgency(urgency: Urgency, other: Urgency): boolean {
  return URGENCIES.indexOf(urgency) > URGENCIES.indexOf(other);
}
