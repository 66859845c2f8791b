import type {
  CommonActions,
  NavigationAction,
  ParamListBase,
  Router,
  StackNavigationState,
} from '@react-navigation/native';

type StackState = StackNavigationState<ParamListBase>;

function getRecordId(params: object | undefined): string {
  const idEntries = Object.entries(params ?? {}).filter(([key]) => key.endsWith('Id') || key === 'token');
  return JSON.stringify(idEntries.sort());
}

function opensAnotherRecord(state: StackState, action: CommonActions.Action): boolean {
  if (action.type !== 'NAVIGATE') return false;
  const route = state.routes[state.index];
  return route?.name === action.payload.name && getRecordId(route.params) !== getRecordId(action.payload.params);
}

/**
 * Pushes a screen when the current screen is opened for another record, which would otherwise inherit its state.
 * The `getId` prop is no substitute: it also reorders the stack, after which react-native-screens ignores touches.
 */
export function extendStackRouter<State extends StackState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const shouldPush = opensAnotherRecord(state, action as CommonActions.Action);
      return router.getStateForAction(state, shouldPush ? { ...action, type: 'PUSH' } : action, options);
    },
  };
}
