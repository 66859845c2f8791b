import { getData } from '../../../api';
import { useServices } from '../../../services/ServicesContext';
import { authorizeCorporateFlow } from '../corporateSignIn';
import { connectToServer } from '../serverAddress';
import { useCompleteSignIn } from './useCompleteSignIn';

/** Both functions check the server at `address` first, and reject with ApiError. */
export function useSignIn() {
  const services = useServices();
  const completeSignIn = useCompleteSignIn();
  const device = { deviceName: services.deviceInfo.name, platform: services.deviceInfo.platform };

  async function signInWithPassword(address: string, email: string, password: string) {
    const { serverUrl, client } = await connectToServer(address, services);
    const result = await getData(client.POST('/auth/login', { body: { email, password, ...device } }));
    await completeSignIn(serverUrl, email, result);
  }

  async function signInWithCorporateAccount(address: string, email: string) {
    const { serverUrl, client } = await connectToServer(address, services);
    const flow = await getData(client.POST('/auth/corporate', { body: { email } }));
    const corporate = await authorizeCorporateFlow(flow, services.browserSignIn);
    if (!corporate) return;
    const result = await getData(client.POST('/auth/corporate/exchange', { body: { corporate, ...device } }));
    await completeSignIn(serverUrl, email, result);
  }

  return { signInWithPassword, signInWithCorporateAccount };
}
