import { getTextStyle } from './typography';

test.each([
  ['title', 'Disk full', 'PlusJakartaSans_700Bold'],
  ['title', 'db-01: Диск заполнен', 'Inter_600SemiBold'],
  ['title', 'Ο δίσκος γέμισε', 'Inter_600SemiBold'],
  ['body', 'Диск заполнен', 'Inter_400Regular'],
] as const)('the %s "%s" uses %s', (variant, text, expectedFontFamily) => {
  expect(getTextStyle(variant, text).fontFamily).toBe(expectedFontFamily);
});
