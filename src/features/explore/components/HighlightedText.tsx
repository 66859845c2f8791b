import { Text } from 'react-native';

import { useAppTheme } from '../../../theme';

/** Colors the first occurrence of `searchText`. It inherits the style of the surrounding text. */
export function HighlightedText({ text, searchText }: { text: string; searchText: string }) {
  const { colors } = useAppTheme();
  const start = text.toLowerCase().indexOf(searchText.toLowerCase());
  if (searchText === '' || start < 0) return text;

  const end = start + searchText.length;
  return (
    <>
      {text.slice(0, start)}
      <Text style={{ color: colors.accentText }}>{text.slice(start, end)}</Text>
      {text.slice(end)}
    </>
  );
}
