import { useMutation } from '@tanstack/react-query';

import { showErrorToast } from '../../../components/toast';
import type { StepUpHeader } from '../stepUp';
import { useStepUp } from './useStepUp';

interface ConfirmedAction {
  /** Names the action in the confirmation. */
  reason: string;
  failureTitle: string;
  runAction: (header: StepUpHeader) => Promise<void>;
}

/** Returns a mutation that runs an action after a step-up, and shows a toast when it fails. */
export function useConfirmedAction({ reason, failureTitle, runAction }: ConfirmedAction) {
  const confirmIdentity = useStepUp();
  return useMutation({
    async mutationFn() {
      const header = await confirmIdentity(reason);
      if (header) await runAction(header);
    },
    onError: (error) => showErrorToast(failureTitle, error),
  });
}
