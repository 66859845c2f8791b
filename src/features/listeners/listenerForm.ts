import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { Schemas } from '../../api';
import type { AlertTone } from '../../services/alerts';
import { SEVERITIES_DESCENDING } from '../../components/severity';
import { nameSchema } from '../../utils/nameSchema';
import type { IncidentFilter } from '../incidents/types';
import type { ActiveHours, EscalationStep, Listener, Reminders, Urgency } from './types';

export const MAX_TAGS_LENGTH = 500;

export type Rule = Required<Schemas['ListenerRule']>;

// The other fields are set by pickers, which cannot produce an invalid value.
export const listenerFormSchema = z.object({
  name: nameSchema,
  rule: z.custom<Rule>(),
  urgency: z.custom<Urgency>(),
  tone: z.custom<AlertTone>(),
  notifyOnResolve: z.boolean(),
  bundleStorms: z.boolean(),
  sharing: z.custom<{ scope: Schemas['SharingScope']; teamId?: string }>(),
  activeHours: z.custom<ActiveHours | null>(),
  reminders: z.custom<Reminders | null>(),
  escalationSteps: z.custom<EscalationStep[]>(),
});

export type ListenerFormValues = z.infer<typeof listenerFormSchema>;

export interface ListenerFieldProps {
  control: Control<ListenerFormValues>;
}

export const NEW_LISTENER_VALUES: ListenerFormValues = {
  name: '',
  rule: { minSeverity: 4, sourceIds: [], hostGroups: [], hosts: [], tags: '' },
  urgency: 'high',
  tone: 'pulse',
  notifyOnResolve: true,
  bundleStorms: true,
  sharing: { scope: 'private' },
  activeHours: null,
  reminders: null,
  escalationSteps: [],
};

export function getFormValues(listener: Listener): ListenerFormValues {
  // An override on a private listener was made on the watch, and is the urgency that its owner means.
  const isPrivate = listener.scope === 'private';
  return {
    name: listener.name,
    rule: { ...NEW_LISTENER_VALUES.rule, ...listener.rule },
    urgency: isPrivate ? listener.effectiveUrgency : listener.urgency,
    tone: isPrivate ? listener.effectiveTone : listener.tone,
    notifyOnResolve: listener.notifyOnResolve,
    bundleStorms: listener.bundleStorms,
    sharing: { scope: listener.scope, teamId: listener.teamId },
    activeHours: listener.activeHours ?? null,
    reminders: listener.reminders ?? null,
    escalationSteps: listener.escalationSteps,
  };
}

export function toListenerInput(values: ListenerFormValues): Schemas['ListenerInput'] {
  const { sharing, activeHours, reminders, ...fields } = values;
  return { ...fields, ...sharing, activeHours: activeHours ?? undefined, reminders: reminders ?? undefined };
}

export function toIncidentFilter({ minSeverity, ...fields }: Rule): IncidentFilter {
  return { ...fields, severities: SEVERITIES_DESCENDING.filter((severity) => severity >= minSeverity) };
}
