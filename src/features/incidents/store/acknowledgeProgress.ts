import { create } from 'zustand';

import type { Schemas } from '../../../api';

interface AcknowledgeProgress {
  /** The outbox entry that is being sent. */
  entryId: string | null;
  results: Schemas['AcknowledgeResult'][];
}

export const useAcknowledgeProgress = create<AcknowledgeProgress>(() => ({ entryId: null, results: [] }));
