import { GRANTED_PERMISSION, listPushes, openScreen, waitUntilRegistered, waitUntilSent } from './support/alerts';
import { expect, LEAD, OPERATOR, test } from './support/fixtures';
import { exportTimeline } from './support/handover';

test('an unanswered alert escalates to a colleague, whose acknowledgment ends it', async ({ server, openPhone }) => {
  const colleague = await openPhone({ account: OPERATOR, storage: GRANTED_PERMISSION });
  const onCall = await openPhone({ account: LEAD, storage: GRANTED_PERMISSION });
  await Promise.all([waitUntilRegistered(colleague), waitUntilRegistered(onCall)]);
  await openScreen(onCall, 'listeners');
  await onCall.getByRole('button', { name: 'New listener' }).click();
  await onCall.getByLabel('Name').fill('On call');
  await onCall.getByRole('button', { name: 'Reminders' }).click();
  await onCall.getByRole('radio', { name: '1 time' }).click();
  await onCall.getByRole('button', { name: 'Set reminders' }).click();
  for (const target of ['Tomás Reyes', 'Network']) {
    await onCall.getByRole('button', { name: 'Add escalation step' }).click();
    await onCall.getByRole('radio', { name: '5 min', exact: true }).click();
    await onCall.getByRole('radio', { name: target }).click();
    await onCall.getByRole('button', { name: 'Add step' }).click();
    await expect(onCall.getByRole('dialog')).toBeHidden();
  }
  await onCall.getByRole('button', { name: 'Save listener' }).click();
  await expect(onCall.getByText('1 listener is on')).toBeVisible();

  const { ids } = await server.control<{ ids: string[] }>('/incidents', {
    incidents: [{ name: 'Database is down', severity: 5 }],
  });
  const [incidentId = ''] = ids;
  await waitUntilSent(server, LEAD, incidentId, 1);
  await server.advanceClock(5 * 60);
  await expect(onCall.getByTestId('in-app-alert')).toContainText('Reminder: Database is down');
  await waitUntilSent(server, LEAD, incidentId, 2);
  expect(await listPushes(server, OPERATOR)).toEqual([]);
  await server.advanceClock(5 * 60);

  await expect(colleague.getByTestId('in-app-alert')).toContainText('Escalated to you: Database is down');
  await colleague.getByTestId('in-app-alert').getByRole('button', { name: 'Acknowledge' }).click();
  await expect(onCall.getByTestId('in-app-alert')).toBeHidden();

  await waitUntilSent(server, LEAD, incidentId, 3);
  await openScreen(onCall, `incidents/${incidentId}`);
  await expect(onCall.getByRole('button', { name: '2 people alerted' })).toContainText('See who, when and how');
  await openScreen(onCall, `incidents/${incidentId}/timeline`);
  expect(await exportTimeline(onCall)).toMatch(
    /Alerted Priya Nair.*Reminded Priya Nair.*Escalated to Tomás Reyes.*Tomás Reyes acknowledged/s,
  );
});
