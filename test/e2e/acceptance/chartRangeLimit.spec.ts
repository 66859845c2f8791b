import { subDays } from 'date-fns';

import { enterCustomRange, getChart, openItemChart } from '../support/explore';
import { expect, OPERATOR, test } from '../support/fixtures';

test.use({ hasDemoData: true });

test('a custom chart range of 120 days is rejected with "Maximum 90 days"', async ({ openPhone }) => {
  const page = await openPhone({ account: OPERATOR });
  await openItemChart(page, 'db-prod-01', 'CPU utilization');
  await expect(getChart(page)).toBeVisible();

  await enterCustomRange(page, subDays(new Date(), 120), new Date());

  await expect(page.getByText('Maximum 90 days')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Show this range' })).toBeDisabled();
});
