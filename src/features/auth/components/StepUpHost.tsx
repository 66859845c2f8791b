import { useEffect } from 'react';

import { cancelStepUpRequest, useStepUpRequest } from '../store/stepUpRequest';
import { IdentitySheet } from './IdentitySheet';

export function StepUpHost() {
  const request = useStepUpRequest((state) => state.request);
  useEffect(() => cancelStepUpRequest, []);
  if (!request) return null;

  return (
    <IdentitySheet
      title="Confirm it’s you"
      message={request.reason}
      submitLabel="Confirm"
      onConfirmed={request.answer}
      onClose={cancelStepUpRequest}
    />
  );
}
