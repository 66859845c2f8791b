import { pressButton } from '../e2e/support/accounts';
import { expect, openLink, openTab, test } from '../e2e/support/fixtures';
import { getIncidentRows, openIncidents, type IncidentFixture } from '../e2e/support/incidents';
import type { Account, TestServer } from '../e2e/support/server';
import { captureScreen } from './capture';

const CYRILLIC_NAME = 'Репликация базы данных заказов отстаёт от основного сервера более чем на пятнадцать минут';
const JAPANESE_NAME = '決済データベースのディスク使用率が九十パーセントを超えました';
const ARABIC_NAME = 'انقطع الاتصال بموجّه الشبكة الرئيسي في مركز البيانات منذ عشر دقائق';

const INCIDENTS: IncidentFixture[] = [
  {
    name: CYRILLIC_NAME,
    severity: 5,
    hostName: 'orders-postgresql-replica-07.frankfurt.prod.halden.example',
    hostGroups: ['Производственные базы данных во Франкфурте'],
    tags: { 'app.kubernetes.io/instance': 'orders-postgresql-replica-frankfurt', 環境: '本番' },
    description: ARABIC_NAME,
  },
  { name: JAPANESE_NAME, severity: 4, hostName: '東京データベース一号機', hostGroups: ['本番データベース'] },
  { name: ARABIC_NAME, severity: 3, hostName: 'موجّه-دبي', hostGroups: ['شبكة دبي'], ageSeconds: 840 },
  { name: 'KubePersistentVolumeFillingUpInFourDaysOnProductionCluster', severity: 0 },
  { name: 'Ping', severity: 1 },
];

async function seedLongText(server: TestServer) {
  const account = await server.control<Account>('/members', {
    displayName: 'Александра Константинопольская-Преображенская',
    role: 'admin',
  });
  const { ids } = await openIncidents(server, INCIDENTS, 'Alertmanager of the Frankfurt production cluster');
  const client = await server.createApiClient(account);
  await client.POST('/incidents/ack', { body: { ids: [String(ids[1])], message: ARABIC_NAME } });
  await client.POST('/incidents/{id}/actions', {
    params: { path: { id: String(ids[0]) } },
    body: { action: 'message', message: JAPANESE_NAME },
  });
  for (const name of [CYRILLIC_NAME, JAPANESE_NAME, ARABIC_NAME]) {
    await client.POST('/views', { body: { name: name.slice(0, 60), scope: 'company', filter: {} } });
  }
  return { account, ids };
}

test('long and non-Latin text in the dashboard and incidents', async ({ server, openPhone }) => {
  const page = await openPhone(await seedLongText(server));
  await expect(page.getByText(CYRILLIC_NAME)).toBeVisible();
  await captureScreen(page, 'long-dashboard');
  await page.getByRole('button', { name: 'New view from a filter' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'long-dashboard-scrolled');
  await openTab(page, 'Incidents');
  await expect(getIncidentRows(page, ARABIC_NAME)).toBeVisible();
  await captureScreen(page, 'long-incidents');
  await getIncidentRows(page, CYRILLIC_NAME).click();
  await expect(page.getByText('added a message')).toBeVisible();
  await captureScreen(page, 'long-incident');
  await page.getByText('Event ID').hover();
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'long-incident-scrolled');
  await pressButton(page, 'Acknowledge');
  await captureScreen(page, 'long-incident-acknowledge');
});

test('long and non-Latin text in the profile and handover', async ({ server, openPhone }) => {
  const { account, ids } = await seedLongText(server);
  const page = await openPhone({ account, deviceName: 'Рабочий iPhone Александры для ночных дежурств' });
  await openTab(page, 'Profile');
  await captureScreen(page, 'long-profile');
  await openLink(page, 'nocturn://security');
  await expect(page.getByText('This device')).toBeVisible();
  await captureScreen(page, 'long-security');
  await openLink(page, 'nocturn://handover');
  await expect(page.getByText('Median to resolve')).toBeVisible();
  await captureScreen(page, 'long-handover');
  await openLink(page, `nocturn://incidents/${ids[1]}/timeline`);
  await expect(page.getByText(/^Started as/)).toBeVisible();
  await captureScreen(page, 'long-timeline');
});

test('counts of 1', async ({ server, openPhone }) => {
  await openIncidents(server, INCIDENTS.slice(-1));
  const page = await openPhone({ account: await server.control<Account>('/members', {}) });
  await expect(page.getByText('of 1 active incident')).toBeVisible();
  await captureScreen(page, 'dashboard-single');
});
