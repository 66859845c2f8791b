import { useInvalidateOnEvent, type Schemas } from '../../../api';
import { INTEGRATION_PATHS } from '../hooks/useIntegrationActions';

declare module '../../../api/socketEvents' {
  interface SocketEvents {
    'source.update': Schemas['SourceUpdateEvent'];
  }
}

export function IntegrationEffects() {
  useInvalidateOnEvent('source.update', INTEGRATION_PATHS);
  return null;
}
