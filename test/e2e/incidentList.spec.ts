import { expect, openTab, OPERATOR, test } from './support/fixtures';
import {
  buildIncidentFixtures,
  getIncidentRows,
  openIncidents,
  scrollIncidentList,
  selectIncidents,
  submitAcknowledgment,
} from './support/incidents';

test('a list of 10,000 incidents pages on and mounts fewer than 50 rows', async ({ server, openPhone }) => {
  await openIncidents(server, buildIncidentFixtures(10_000));
  const page = await openPhone({ account: OPERATOR });
  await openTab(page, 'Incidents');

  await expect(async () => {
    await scrollIncidentList(page, 700);
    expect(await page.getByText(/^Problem 1[5-9]\d$/).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [100] });

  expect(await page.getByTestId('incident-row').count()).toBeLessThan(50);
});

test('new incidents wait behind a button while the list is scrolled', async ({ server, openPhone }) => {
  await openIncidents(server, buildIncidentFixtures(40));
  const page = await openPhone({ account: OPERATOR });
  await openTab(page, 'Incidents');
  await expect(getIncidentRows(page).first()).toBeVisible();
  await scrollIncidentList(page, 1200);
  const row = getIncidentRows(page).filter({ has: page.getByText('Problem 20', { exact: true }) });
  await expect(row).toBeInViewport();
  const expectedBox = await row.boundingBox();

  await openIncidents(
    server,
    ['A', 'B', 'C'].map((letter) => ({ name: `Outage ${letter}`, severity: 5 })),
  );
  const newIncidentsButton = page.getByRole('button', { name: '3 new' });
  await expect(newIncidentsButton).toBeVisible();

  expect(await row.boundingBox()).toEqual(expectedBox);
  await newIncidentsButton.click();
  await expect(getIncidentRows(page, 'Outage B')).toBeInViewport();
});

test('"Acknowledge all matching" skips an incident that opens after the confirmation', async ({
  server,
  openPhone,
}) => {
  await openIncidents(server, buildIncidentFixtures(250));
  const page = await openPhone({ account: OPERATOR });
  await openTab(page, 'Incidents');
  await selectIncidents(page, []);
  await page.getByRole('button', { name: 'Acknowledge all matching' }).click();
  await expect(page.getByRole('dialog', { name: 'Acknowledge 250 incidents' })).toBeVisible();

  await openIncidents(server, [{ name: 'Late arrival' }]);
  await submitAcknowledgment(page, 'Storm');

  await expect(page.getByText('251 active · 1 unacknowledged')).toBeVisible();
});

test('search ignores case and accents', async ({ server, openPhone }) => {
  await openIncidents(server, [{ name: 'Zürich link down' }, { name: 'Oslo link down' }]);
  const page = await openPhone({ account: OPERATOR });
  await openTab(page, 'Incidents');

  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.getByRole('searchbox').fill('ZURICH');

  await expect(getIncidentRows(page)).toHaveText([/Zürich/]);
});

test('a counter opens its list at the top, also when that list was left scrolled', async ({ server, openPhone }) => {
  await openIncidents(server, buildIncidentFixtures(40));
  const page = await openPhone({ account: OPERATOR });
  await page.getByRole('button', { name: 'Average: 40' }).click();
  await expect(getIncidentRows(page).first()).toBeVisible();
  await scrollIncidentList(page, 1200);
  await expect(getIncidentRows(page, 'Problem 20')).toBeInViewport();
  await openTab(page, 'Dashboard');

  await openIncidents(server, [{ name: 'Late arrival', severity: 3 }]);
  await page.getByRole('button', { name: 'Average: 41' }).click();

  await expect(getIncidentRows(page, 'Late arrival')).toBeInViewport();
});

test('a long list drops its later pages once it is back at the top', async ({ server, openPhone }) => {
  await openIncidents(server, buildIncidentFixtures(300));
  const page = await openPhone({ account: OPERATOR });
  await openTab(page, 'Incidents');
  const getListHeight = () =>
    page.getByTestId('incident-list').evaluate((list) => list.firstElementChild?.scrollHeight);
  await expect(async () => {
    await scrollIncidentList(page, 5000);
    expect(await getIncidentRows(page, 'Problem 300').count()).toBe(1);
  }).toPass({ intervals: [100] });
  const fullHeight = Number(await getListHeight());

  await scrollIncidentList(page, -fullHeight);

  await expect.poll(getListHeight).toBeLessThan(fullHeight * 0.75);
});

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test(`a sheet opens and closes with reduced motion set to ${reducedMotion}`, async ({ server, openPhone }) => {
    await openIncidents(server, buildIncidentFixtures(1));
    const page = await openPhone({ account: OPERATOR, prepare: (newPage) => newPage.emulateMedia({ reducedMotion }) });
    await openTab(page, 'Incidents');
    await page.getByRole('button', { name: 'Filters' }).click();
    await expect(page.getByRole('button', { name: 'Show 1 incident' })).toBeInViewport();

    await page.getByRole('button', { name: 'Close' }).click();

    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
}
