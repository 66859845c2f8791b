import type { Schemas } from '../../api';

export type Listener = Schemas['Listener'];
export type Urgency = Schemas['Urgency'];
export type ActiveHours = Schemas['ActiveHours'];
export type Reminders = Schemas['ListenerReminders'];
export type EscalationStep = Schemas['EscalationStep'];

declare module '../../api/socketEvents' {
  interface SocketEvents {
    /** The user changed a listener or a subscription, possibly on another device. */
    'listener.update': unknown;
  }
}
