import type { Alert, AlertPermission, AlertResponse, AlertsService } from '../../src/services/alerts';
import { createEventSource } from './device';

interface FakeAlertsState {
  permission: AlertPermission;
  deliveredAlerts: Alert[];
  badgeCount: number;
  /** Reported to each new subscriber until a listener has handled it. */
  launchResponse?: AlertResponse;
}

/** Starts with every permission granted. The user accepts a permission request. */
export function createFakeAlerts() {
  const state: FakeAlertsState = {
    permission: { status: 'granted', canOverrideDoNotDisturb: true },
    deliveredAlerts: [],
    badgeCount: 0,
  };
  const changeState = (changes: Partial<FakeAlertsState>) => Promise.resolve(void Object.assign(state, changes));
  const pushes = createEventSource<Alert>();
  const responses = createEventSource<AlertResponse>();
  const tokenChanges = createEventSource<void>();

  const service = {
    getPermission: () => Promise.resolve(state.permission),
    requestPermission: jest.fn(() => changeState({ permission: { ...state.permission, status: 'granted' } })),
    openNotificationSettings: jest.fn(() => Promise.resolve()),
    openDoNotDisturbSettings: jest.fn(() => Promise.resolve()),
    getPushToken: jest.fn(() => Promise.resolve('token-1')),
    subscribeToTokenChanges: (listener) => tokenChanges.subscribe(listener),
    subscribeToPushes: (listener) => pushes.subscribe(listener),
    subscribeToResponses(listener) {
      if (state.launchResponse) {
        void listener(state.launchResponse).then(() => changeState({ launchResponse: undefined }));
      }
      return responses.subscribe((response) => void listener(response));
    },
    listDeliveredAlerts: () => Promise.resolve(state.deliveredAlerts),
    dismissAlerts: (ids) =>
      changeState({ deliveredAlerts: state.deliveredAlerts.filter((alert) => !ids.includes(alert.notificationId)) }),
    setBadgeCount: (badgeCount) => changeState({ badgeCount }),
    clearAll: () => changeState({ deliveredAlerts: [], badgeCount: 0, launchResponse: undefined }),
    playTone: jest.fn<Promise<void>, [string]>(() => Promise.resolve()),
    stopTone: jest.fn(),
  } satisfies AlertsService;

  return { ...service, state, pushes, responses, tokenChanges };
}
