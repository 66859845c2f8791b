import { getSeverityStyle } from './severity';
import { StatusBadge } from './StatusBadge';

interface SeverityBadgeProps {
  severity: number;
  /** Defaults to the name of `severity`. */
  label?: string;
  isSolid?: boolean;
}

export function SeverityBadge({ severity, label, isSolid }: SeverityBadgeProps) {
  const style = getSeverityStyle(severity);
  return <StatusBadge label={label ?? style.label} icon={style.icon} tone={isSolid ? style.solidTone : style.tone} />;
}
