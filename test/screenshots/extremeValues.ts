import type { Page } from '@playwright/test';

/** Long and non-Latin texts, by the demo text that each replaces. */
const TEXT_REPLACEMENTS = {
  'Priya Nair': 'Александра-Екатерина Константинопольская',
  'Tomás Reyes': 'عبد الرحمن بن محمد الهاشمي القرشي',
  'Aiko Kimura': '木村 愛子（インフラストラクチャ運用部）',
  'Zabbix Frankfurt': 'Zabbix Frankfurt am Main, Rechenzentrum Süd (Produktion)',
  'Zabbix Oslo': 'Сервер мониторинга резервной площадки Осло',
  'db-prod-01': 'db-prod-01.postgres.eu-central-1.internal.halden.example',
  'Production databases': '本番データベースとレプリケーションの重大なアラート',
  'Any disaster': 'جميع الكوارث في مراكز البيانات الرئيسية',
  'Space utilization': 'Использование дискового пространства в процентах',
  Databases: 'Infrastructure/Databases/PostgreSQL clusters in Europe',
  Platform: 'Platform reliability and database engineering',
};

const COUNT_KEYS = ['totalCount', 'hostCount', 'problemCount', 'notifiedUserCount', 'earlierOccurrenceCount'];
const LARGE_COUNT = 10_000;

function replaceValue(key: string, value: unknown): unknown {
  if (COUNT_KEYS.includes(key)) return LARGE_COUNT;
  if (typeof value !== 'string') return value;
  return Object.entries(TEXT_REPLACEMENTS).reduce((text, [from, to]) => text.replaceAll(from, to), value);
}

/** Rewrites the demo data in every JSON response to long and non-Latin names, and to counts of 10,000. */
export async function injectExtremeValues(page: Page): Promise<void> {
  await page.route('**', async (route) => {
    if (route.request().resourceType() !== 'fetch') return route.fallback();
    const response = await route.fetch();
    if (!response.headers()['content-type']?.startsWith('application/json')) return route.fulfill({ response });
    await route.fulfill({ response, json: JSON.parse(await response.text(), replaceValue) as unknown });
  });
}
