import type { Schemas } from '../../api';
import type { AlertPermission } from '../../services/alerts';
import { formatQuantity } from '../../utils/formatCount';
import { formatTimeAgo } from '../../utils/formatTime';
import { needsAttention } from '../integrations/linkStatus';
import type { Listener } from '../listeners/types';

/** A test that has not arrived after this time counts as lost. */
const TEST_TIMEOUT_MS = 60_000;

export type ReadinessFix =
  | 'requestPermission'
  | 'openSettings'
  | 'openDoNotDisturb'
  | 'register'
  | 'copyRelayRequest'
  | 'openListeners'
  | 'openSources'
  | 'sendTest';

export interface ReadinessCheck {
  title: string;
  detail: string;
  /** `advice` does not keep an alert from arriving. */
  status: 'passed' | 'advice' | 'failed';
  fix?: ReadinessFix;
}

export interface ReadinessInput {
  permission: AlertPermission;
  server: Schemas['AlertReadiness'];
  listeners: Listener[];
  sources: Schemas['Source'][];
  now: number;
}

function buildCheck(
  title: string,
  status: ReadinessCheck['status'],
  detail: string,
  fix?: ReadinessFix,
): ReadinessCheck {
  return { title, status, detail, fix };
}

function checkPermission({ permission: { status, isSoundOff } }: ReadinessInput): ReadinessCheck {
  const title = 'Notifications';
  if (status === 'granted' && isSoundOff) {
    return buildCheck(title, 'failed', 'Their sound is off in your phone’s settings.', 'openSettings');
  }
  if (status === 'granted') return buildCheck(title, 'passed', 'Allowed on this phone');
  return status === 'denied'
    ? buildCheck(title, 'failed', 'Turned off for Nocturn in your phone’s settings.', 'openSettings')
    : buildCheck(title, 'failed', 'Nocturn may not notify you yet.', 'requestPermission');
}

function checkDoNotDisturb({ permission, listeners }: ReadinessInput): ReadinessCheck {
  const title = 'Do Not Disturb';
  if (permission.canOverrideDoNotDisturb) return buildCheck(title, 'passed', 'Critical alerts ring through it');
  if (permission.status !== 'granted') return buildCheck(title, 'advice', 'Checked once notifications are allowed.');
  if (permission.isOverrideUnsupported) {
    const detail =
      'This version can’t ring through it. Allow Nocturn under Settings › Focus, and keep silent mode off.';
    return buildCheck(title, 'advice', detail);
  }
  const hasCriticalListener = listeners.some(
    ({ active, effectiveUrgency }) => active && effectiveUrgency === 'critical',
  );
  return hasCriticalListener
    ? buildCheck(title, 'failed', 'It silences your critical listeners.', 'openDoNotDisturb')
    : buildCheck(title, 'advice', 'It would silence a critical listener.', 'openDoNotDisturb');
}

function checkRegistration({ permission, server }: ReadinessInput): ReadinessCheck {
  const title = 'This phone';
  if (server.isDeviceRegistered) return buildCheck(title, 'passed', 'Registered for push');
  return permission.status === 'granted'
    ? buildCheck(title, 'failed', 'Not registered for push, so it rings only while Nocturn is open.', 'register')
    : buildCheck(title, 'advice', 'It registers for push once notifications are allowed.');
}

function checkRelay({ server: { relayStatus, isMailConfigured } }: ReadinessInput): ReadinessCheck {
  const title = 'Push relay';
  const fallback = isMailConfigured ? 'Alerts go to your e-mail.' : 'Alerts ring only while Nocturn is open.';
  if (relayStatus === 'ok') return buildCheck(title, 'passed', 'Set up on your company’s server');
  return relayStatus === 'failing'
    ? buildCheck(title, 'failed', `The last push to you failed. ${fallback}`, 'sendTest')
    : buildCheck(title, 'failed', `Background alerts are not set up. ${fallback}`, 'copyRelayRequest');
}

function checkListeners({ listeners }: ReadinessInput): ReadinessCheck {
  const title = 'Listeners';
  const activeListeners = listeners.filter((listener) => listener.active);
  if (activeListeners.length === 0) {
    return buildCheck(title, 'failed', 'None is on, so no incident alerts you.', 'openListeners');
  }
  if (activeListeners.every(({ effectiveUrgency }) => effectiveUrgency === 'low')) {
    return buildCheck(title, 'advice', 'All of them have low urgency, which is silent.', 'openListeners');
  }
  return activeListeners.some(({ state }) => state === 'listening')
    ? buildCheck(title, 'passed', `${activeListeners.length} on`)
    : buildCheck(title, 'advice', 'All of them are outside their active hours.', 'openListeners');
}

function checkSources({ sources }: ReadinessInput): ReadinessCheck {
  const title = 'Sources';
  if (sources.length === 0) {
    return buildCheck(title, 'failed', 'You can’t see any. Ask your admin to connect a server.', 'openSources');
  }
  const names = sources.filter(needsAttention).map((source) => source.name);
  return names.length > 0
    ? buildCheck(title, 'failed', `Incidents may be missing from ${names.join(', ')}.`, 'openSources')
    : buildCheck(title, 'passed', `${formatQuantity(sources.length, 'source')} reporting`);
}

function checkLastTest({ server: { lastTest }, now }: ReadinessInput): ReadinessCheck {
  const title = 'Last test';
  if (!lastTest) return buildCheck(title, 'advice', 'None in the last 30 days. Test your alerts below.');
  if (lastTest.receivedAt) return buildCheck(title, 'passed', `Received ${formatTimeAgo(lastTest.receivedAt, now)}`);
  return now - Date.parse(lastTest.sentAt) < TEST_TIMEOUT_MS
    ? buildCheck(title, 'advice', 'Sent. Waiting for it to reach this phone…')
    : buildCheck(title, 'failed', `Sent ${formatTimeAgo(lastTest.sentAt, now)}, but it never arrived.`, 'sendTest');
}

/** One check for each part of the path from an incident to this phone. */
export function listReadinessChecks(input: ReadinessInput): ReadinessCheck[] {
  return [
    checkPermission,
    checkDoNotDisturb,
    checkRegistration,
    checkRelay,
    checkListeners,
    checkSources,
    checkLastTest,
  ].map((runCheck) => runCheck(input));
}

export function countFailures(checks: ReadinessCheck[]): number {
  return checks.filter((check) => check.status === 'failed').length;
}
