import { getSeverityAppearance } from './severity';
import { StatusBadge } from './StatusBadge';

interface SeverityBadgeProps {
  severity: number;
  /** Defaults to the name of `severity`. */
  label?: string;
  isSolid?: boolean;
}

export function SeverityBadge({ severity, label, isSolid }: SeverityBadgeProps) {
  const appearance = getSeverityAppearance(severity);
  return (
    <StatusBadge
      label={label ?? appearance.label}
      icon={appearance.icon}
      tone={isSolid ? appearance.solidTone : appearance.tone}
    />
  );
}
