import { formatAge } from '../../../utils/formatTime';
import { useNow } from '../../../utils/useNow';
import type { Incident } from '../types';

const NO_BREAK_SPACE = '\u00a0';

/** The text of how long `incident` has been open, or was open. Its timer re-renders only this text. */
export function IncidentAge({ incident }: { incident: Pick<Incident, 'startedAt' | 'resolvedAt'> }) {
  const now = useNow();
  return formatAge(incident.startedAt, incident.resolvedAt ?? now).replace(' ', NO_BREAK_SPACE);
}
