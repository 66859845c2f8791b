export { ApiError, createNetworkError, createResponseError, getErrorMessage, hasErrorCode } from './ApiError';
export { useApi, useApiClient, useConnection, useIsOnline } from './contexts';
export { getData } from './http';
export type { OutboxEntry, OutboxFailure } from './outboxEntries';
export { useOutboxEntries, useOutboxFailures, useOutboxSender } from './outboxHooks';
export { invalidatePaths } from './queryCache';
export { setFormError } from './setFormError';
export { useInvalidateOnEvent, useSocketEvent } from './socketHooks';
export type { ApiClient, Schemas } from './types';
