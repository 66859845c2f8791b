import type { LucideIcon } from 'lucide-react-native';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Flame from 'lucide-react-native/icons/flame';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Zap from 'lucide-react-native/icons/zap';

import type { Tone } from '../theme';

interface SeverityAppearance {
  label: string;
  icon: LucideIcon;
  tone: Tone;
  solidTone: Tone;
}

const SEVERITY_APPEARANCES = [
  { label: 'Not classified', icon: CircleDashed, tone: 'notClassifiedSeverity', solidTone: 'notClassifiedSolid' },
  { label: 'Information', icon: Info, tone: 'informationSeverity', solidTone: 'informationSolid' },
  { label: 'Warning', icon: TriangleAlert, tone: 'warningSeverity', solidTone: 'warningSolid' },
  { label: 'Average', icon: ChevronsUp, tone: 'averageSeverity', solidTone: 'averageSolid' },
  { label: 'High', icon: Zap, tone: 'highSeverity', solidTone: 'highSolid' },
  { label: 'Disaster', icon: Flame, tone: 'disasterSeverity', solidTone: 'disasterSolid' },
] as const;

export const SEVERITIES_DESCENDING = [5, 4, 3, 2, 1, 0];

/** `severity` is the Zabbix level, 0 to 5. */
export function getSeverityAppearance(severity: number): SeverityAppearance {
  return SEVERITY_APPEARANCES[severity] ?? SEVERITY_APPEARANCES[0];
}
