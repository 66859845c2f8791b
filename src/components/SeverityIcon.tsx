import { IconTile } from './IconTile';
import { getSeverityAppearance } from './severity';

interface SeverityIconProps {
  severity: number;
  /** An incident's tile is tinted once it is acknowledged or resolved. */
  isTinted?: boolean;
  size?: number;
  isRound?: boolean;
}

export function SeverityIcon({ severity, isTinted, ...tileProps }: SeverityIconProps) {
  const { icon, tone, solidTone } = getSeverityAppearance(severity);
  return <IconTile {...tileProps} icon={icon} tone={isTinted ? tone : solidTone} />;
}
