import { GRANTED_PERMISSION, openScreen, waitUntilRegistered } from '../e2e/support/alerts';
import { ADMIN, OPERATOR, test } from '../e2e/support/fixtures';
import { captureScreen, failRequests, stallRequests } from './capture';

const INCIDENT = {
  name: 'PostgreSQL: Service is down',
  severity: 5,
  hostName: 'db-prod-03',
  hostGroups: ['Databases'],
};

test.describe('with demo data', () => {
  test.use({ hasDemoData: true });

  test('in-app alert, delivery log and mutes', async ({ server, openPhone }) => {
    const page = await openPhone({ account: ADMIN, storage: GRANTED_PERMISSION });
    await waitUntilRegistered(page);
    const { ids } = await server.control<{ ids: string[] }>('/incidents', { incidents: [INCIDENT] });
    await page.getByTestId('in-app-alert').waitFor();
    await captureScreen(page, 'alert-in-app');
    await page.getByRole('button', { name: /^Dismiss/ }).click();

    await openScreen(page, `incidents/${ids[0]}`);
    await page.getByRole('button', { name: 'Mute for me' }).click();
    await page.getByRole('radio', { name: 'Host' }).click();
    await captureScreen(page, 'mute-sheet');
    await page.getByRole('button', { name: /^Mute until/ }).click();
    await page.getByText('Host muted for you').scrollIntoViewIfNeeded();
    await captureScreen(page, 'incident-alerts');
    await page.getByRole('button', { name: /people alerted/ }).click();
    await captureScreen(page, 'delivery-log');

    const api = await server.createApiClient(ADMIN);
    const id = (await api.GET('/listeners')).data?.items[1]?.id ?? '';
    const pausedUntil = new Date(Date.now() + 4 * 3_600_000).toISOString();
    await api.PATCH('/listeners/{id}/subscription', { params: { path: { id } }, body: { pausedUntil } });
    await openScreen(page, 'mutes');
    await page.getByRole('button', { name: 'Resume' }).waitFor();
    await captureScreen(page, 'mutes');
  });

  test('readiness', async ({ openPhone }) => {
    const page = await openPhone({ account: ADMIN, storage: { 'preview.notificationPermission': 'denied' } });
    await page.getByRole('button', { name: /^Alerts: / }).waitFor();
    await captureScreen(page, 'readiness-bell');
    await openScreen(page, 'readiness');
    await page.getByText('You could miss an alert').waitFor();
    await captureScreen(page, 'readiness-problems');

    await page.getByRole('button', { name: 'Open Settings' }).click();
    await page.getByRole('button', { name: 'Test my alerts' }).click();
    await page.getByText(/^Received/).waitFor();
    await captureScreen(page, 'readiness');
    await page.getByText('Tomás Reyes').scrollIntoViewIfNeeded();
    await captureScreen(page, 'readiness-team');
    await page.context().setOffline(true);
    await page.getByText('Can’t check while offline').scrollIntoViewIfNeeded();
    await captureScreen(page, 'readiness-offline');
  });
});

test('empty states', async ({ server, openPhone }) => {
  const { ids } = await server.control<{ ids: string[] }>('/incidents', { incidents: [INCIDENT] });
  const page = await openPhone({ account: OPERATOR });
  await openScreen(page, `incidents/${ids[0]}`);
  await page.getByRole('button', { name: 'Nobody was alerted' }).click();
  await captureScreen(page, 'delivery-log-empty');
  await openScreen(page, 'mutes');
  await page.getByText('Nothing is muted').waitFor();
  await captureScreen(page, 'mutes-empty');
  await page.context().setOffline(true);
  await captureScreen(page, 'mutes-offline');
  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'delivery-log-offline');
});

for (const [state, intercept] of Object.entries({ loading: stallRequests, error: failRequests })) {
  test(`${state} states`, async ({ server, openPhone }) => {
    const { ids } = await server.control<{ ids: string[] }>('/incidents', { incidents: [INCIDENT] });
    const paths = /^\/(alert-readiness|mutes|incidents\/.*\/deliveries)/;
    const page = await openPhone({ account: OPERATOR, prepare: (target) => intercept(target, paths) });
    await openScreen(page, `incidents/${ids[0]}`);
    await page.getByRole('button', { name: 'Delivery log' }).click();
    await captureScreen(page, `delivery-log-${state}`);
    for (const name of ['mutes', 'readiness']) {
      await openScreen(page, name);
      await captureScreen(page, `${name}-${state}`);
    }
  });
}
