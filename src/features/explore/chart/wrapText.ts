/** CJK characters and emoji are about twice as wide as Latin ones. */
const WIDE_CHARACTER = /[\u{2E80}-\u{10FFFF}]/gu;

function countColumns(text: string): number {
  return text.replace(WIDE_CHARACTER, '..').length;
}

/** Splits `text` into lines of at most `columnCount` columns, since SVG text does not wrap. Prefers breaks at spaces. */
export function wrapText(text: string, columnCount: number): string[] {
  const parts = text.split(/(\s+)/).flatMap((word) => (countColumns(word) > columnCount ? [...word] : [word]));
  const lines: string[] = [];
  let line = '';
  for (const part of parts) {
    if (countColumns(line + part) > columnCount) {
      lines.push(line.trimEnd());
      line = '';
    }
    line = (line + part).trimStart();
  }
  return [...lines, line];
}
