import { act, fireEvent, screen } from '@testing-library/react-native';
import type { RequestHandler } from 'msw';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import Svg from 'react-native-svg';

import { buildIncident } from '../../../../test/buildIncident';
import { buildItem, buildSeries, buildThreshold, SERVER_ID } from '../../../../test/buildInventory';
import { createProblemResponse, http } from '../../../../test/InMemoryServer';
import { pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';
import { exploreRoutes } from '../routes';
import type { Series } from '../types';

function serveSeries(getSeries: (query: URLSearchParams) => Series) {
  return http.get('/servers/{id}/items/{itemId}/series', ({ request, response }) =>
    response(200).json(getSeries(new URL(request.url).searchParams)),
  );
}

function renderChart(...handlers: RequestHandler[]) {
  return renderScreen(
    'ItemChart',
    { serverId: SERVER_ID, itemId: '301' },
    {
      features: [exploreRoutes],
      handlers: [
        ...handlers,
        http.get('/servers/{id}/items/{itemId}', ({ response }) => response(200).json(buildItem())),
        serveSeries(() => buildSeries([60, 70, 95], { thresholds: [buildThreshold(90)] })),
      ],
    },
  );
}

async function enterCustomRange(from: string, to: string): Promise<void> {
  fireEvent.press(await screen.findByText('Custom'));
  fireEvent.changeText(await screen.findByLabelText('From'), from);
  fireEvent.changeText(screen.getByLabelText('To'), to);
}

async function touchChart(gesture: 'tap' | 'drag'): Promise<void> {
  await screen.findByRole('img', { name: /^Chart of/ });
  act(() => fireGestureHandler(getByGestureTestId(`chart-${gesture}`), [{ x: 10 }, { x: 10 }, { x: 10 }]));
}

test('keeps the tooltip after a tap', async () => {
  await renderChart();

  await touchChart('tap');

  expect(screen.getByTestId('chart-tooltip')).toBeOnTheScreen();
});

test.each(['tap', 'drag'] as const)('hides the tooltip after a further %s', async (gesture) => {
  await renderChart();
  await touchChart('tap');

  await touchChart(gesture);

  expect(screen.queryByTestId('chart-tooltip')).toBeNull();
});

/** Opens the image sheet, with the native rendering of its PNG replaced by `base64Png`. */
async function openImageSheet(base64Png: string): Promise<void> {
  await pressButton('Image');
  const image = screen.UNSAFE_getAllByType(Svg).find(({ props }) => props['aria-label'] !== undefined);
  jest.spyOn(image?.instance as Svg, 'toDataURL').mockImplementation((callback) => callback(base64Png));
}

test('shares the rendered image with other apps', async () => {
  const { services } = await renderChart();
  await openImageSheet('iVBORw==');

  await pressButton('Other apps');

  expect(services.fileSharing.shareFile).toHaveBeenCalledWith({
    name: 'Space utilization, db-01',
    type: 'png',
    content: 'iVBORw==',
  });
});

test('reports an image that the platform could not draw', async () => {
  await renderChart();
  await openImageSheet('');

  await pressButton('Other apps');

  expect(await screen.findByText('Couldn’t share the image')).toBeOnTheScreen();
});

test('gives the chart a spoken summary', async () => {
  await renderChart();

  expect(await screen.findByRole('img', { name: /Minimum 60%, average 75%, maximum 95%/ })).toBeOnTheScreen();
});

test('marks a latest value that is over the threshold', async () => {
  await renderChart();

  expect(await screen.findByText('Over threshold')).toBeOnTheScreen();
});

test('loads the chosen period', async () => {
  await renderChart(serveSeries((query) => buildSeries(query.get('period') === '30d' ? [12, 14] : [60])));

  fireEvent.press(await screen.findByText('30 d'));

  expect(await screen.findByText('13%')).toBeOnTheScreen();
});

test('loads a custom range of exactly 90 days', async () => {
  await renderChart(
    serveSeries((query) => buildSeries(query.get('from') === '2026-01-01T00:00:00.000Z' ? [12, 14] : [60])),
  );

  await enterCustomRange('2026-01-01T00:00:00Z', '2026-04-01T00:00:00Z');
  fireEvent.press(screen.getByRole('button', { name: 'Show this range' }));

  expect(await screen.findByText('13%')).toBeOnTheScreen();
});

test.each([
  ['2026-04-01T00:01:00Z', 'Maximum 90 days'],
  ['2025-12-31T00:00:00Z', 'The end must be after the start'],
])('rejects a custom range from New Year to %s', async (to, expectedError) => {
  await renderChart();

  await enterCustomRange('2026-01-01T00:00:00Z', to);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Show this range' })).toBeDisabled();
});

test('shows no statistics for a period without values', async () => {
  await renderChart(serveSeries(() => buildSeries([])));

  expect(await screen.findByText('Zabbix has no values for this period.')).toBeOnTheScreen();
  expect(screen.getAllByText('–')).toHaveLength(3);
});

test('names the server that failed', async () => {
  const problem = createProblemResponse(502, 'zabbix_unavailable', 'Zabbix Oslo can’t be reached.');
  await renderChart(http.get('/servers/{id}/items/{itemId}/series', ({ response }) => response.untyped(problem)));

  expect(await screen.findByText('Zabbix Oslo can’t be reached.')).toBeOnTheScreen();
});

test('lists the incidents of the period', async () => {
  const items = [buildIncident({ name: 'Disk is full' })];
  await renderChart(
    http.get('/servers/{id}/items/{itemId}/incidents', ({ response }) => response(200).json({ items })),
  );

  expect(await screen.findByText('Disk is full')).toBeOnTheScreen();
});

test('lists the values of a log item', async () => {
  const { from, to } = buildSeries([]);
  await renderChart(
    http.get('/servers/{id}/items/{itemId}', ({ response }) => response(200).json(buildItem({ valueType: 'log' }))),
    http.get('/servers/{id}/items/{itemId}/values', ({ response }) =>
      response(200).json({ from, to, isTruncated: false, items: [{ at: from, value: 'FATAL: out of space' }] }),
    ),
  );

  expect(await screen.findByText('FATAL: out of space')).toBeOnTheScreen();
});

test('says how old the chart is while offline', async () => {
  const app = await renderChart();
  await screen.findByText('75%');

  app.setOnline(false);

  expect(await screen.findByText(/^Offline, as of/)).toBeOnTheScreen();
});
