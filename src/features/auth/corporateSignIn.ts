import { ApiError, type Schemas } from '../../api';
import type { BrowserSignInService } from '../../services/types';

/** Runs `flow` in the system browser. Resolves to null when the user closes the browser. */
export async function authorizeCorporateFlow(
  flow: Schemas['CorporateFlow'],
  browserSignIn: BrowserSignInService,
): Promise<Schemas['CorporateProof'] | null> {
  const callbackUrl = await browserSignIn.authorize(flow.authorizationUrl);
  if (callbackUrl === null) return null;

  const { searchParams } = new URL(callbackUrl);
  const code = searchParams.get('code');
  const state = searchParams.get('state');
  if (code && state) return { flowToken: flow.flowToken, code, state };

  const detail = 'Your company’s sign-in page didn’t let you in. Try again, or ask your admin.';
  throw new ApiError({ status: 403, code: 'corporate_sign_in_failed', title: 'Sign-in failed', detail });
}
