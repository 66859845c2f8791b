import { create } from 'zustand';

interface StepUpRequest {
  reason: string;
  answer: (stepUpToken: string | null) => void;
}

export const useStepUpRequest = create<{ request: StepUpRequest | null }>(() => ({ request: null }));

export function cancelStepUpRequest(): void {
  useStepUpRequest.getState().request?.answer(null);
}

/** Opens the sheet that StepUpHost renders. Resolves to null when the user closes it. */
export function openStepUpSheet(reason: string): Promise<string | null> {
  cancelStepUpRequest();
  return new Promise((resolve) => {
    const answer = (stepUpToken: string | null) => {
      useStepUpRequest.setState({ request: null });
      resolve(stepUpToken);
    };
    useStepUpRequest.setState({ request: { reason, answer } });
  });
}
