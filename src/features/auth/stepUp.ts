import { getData, type ApiClient, type Schemas } from '../../api';
import type { BrowserSignInService } from '../../services/types';
import { authorizeCorporateFlow } from './corporateSignIn';

export async function requestStepUp(client: ApiClient, proof: Schemas['StepUpRequest']): Promise<string> {
  return (await getData(client.POST('/auth/step-up', { body: proof }))).stepUpToken;
}

/** Resolves to null when the user closes the browser. It also links the identity of a member who has none. */
export async function requestCorporateStepUp(
  client: ApiClient,
  browserSignIn: BrowserSignInService,
): Promise<string | null> {
  const flow = await getData(client.POST('/auth/step-up/corporate'));
  const corporate = await authorizeCorporateFlow(flow, browserSignIn);
  return corporate && requestStepUp(client, { corporate });
}

/** The `params.header` of an operation that requires a step-up. */
export type StepUpHeader = Record<'X-Step-Up-Token', string>;

export function getStepUpHeader(stepUpToken: string): StepUpHeader {
  return { 'X-Step-Up-Token': stepUpToken };
}

export async function requestConfirmationSecret(client: ApiClient, header: StepUpHeader): Promise<string> {
  return (await getData(client.POST('/me/confirmation-secret', { params: { header } }))).confirmationSecret;
}
