import { getData, type ApiClient, type OutboxEntry, type Schemas } from '../../api';
import { useAcknowledgeProgress } from './store/acknowledgeProgress';
import type { AcknowledgePayload } from './types';

export const MAX_BATCH_SIZE = 100;

type AcknowledgeResult = Schemas['AcknowledgeResult'];

/**
 * Sends `entry` in batches and resolves to one result per id. A retry resumes after the last answered batch.
 * After a restart it begins again, and the server recognizes each applied batch by its `clientId`.
 */
export async function sendAcknowledgment(
  client: ApiClient,
  entry: OutboxEntry<'incident.ack'>,
): Promise<AcknowledgeResult[]> {
  const { ids, message, close } = entry.payload;
  const progress = useAcknowledgeProgress.getState();
  let results = progress.entryId === entry.id ? progress.results : [];

  for (let offset = results.length; offset < ids.length; offset += MAX_BATCH_SIZE) {
    const body = { ids: ids.slice(offset, offset + MAX_BATCH_SIZE), message, close, clientId: entry.id };
    const response = await getData(client.POST('/incidents/ack', { body }));
    results = [...results, ...response.results];
    useAcknowledgeProgress.setState({ entryId: entry.id, results });
  }
  return results;
}

/** Returns one outbox rejection per distinct reason among the failed `results`. */
export function groupRejections(payload: AcknowledgePayload, results: AcknowledgeResult[]) {
  const failedResults = results.filter((result) => !result.ok);
  const reasons = new Set(failedResults.map((result) => result.reason));
  return [...reasons].map((reason) => {
    const group = failedResults.filter((result) => result.reason === reason);
    const isFinal = group.every(({ code }) => code === 'already_resolved');
    return {
      reason: reason ?? 'The server refused it',
      payload: { ...payload, ids: group.map(({ id }) => id), isFinal },
    };
  });
}
