import { formatErrorMessage } from '@camera-place-labeler/contracts/error-message';

import { openSourceStream } from './source-stream';
import { TableRow } from './table-row';

export interface TableLayout {
  columnCount: number;
  /** Less than `columnCount` where rows end in empty fields, which editors trim. */
  minColumnCount: number;
}

async function readLines(filePath: string, handleLine: (line: string) => void): Promise<void> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const chunks: AsyncIterable<Buffer> = await openSourceStream(filePath);
  let partialLine = '';
  for await (const chunk of chunks) {
    const lines = (partialLine + decoder.decode(chunk, { stream: true })).split('\n');
    partialLine = lines.pop() ?? '';
    lines.forEach(handleLine);
  }
  handleLine(partialLine + decoder.decode());
}

// Nothing is quoted and names contain unpaired quotation marks, so a CSV parser would lose rows.
function parseRow(line: string, { columnCount, minColumnCount }: TableLayout): TableRow {
  const row = new TableRow(line);
  if (row.fieldCount < minColumnCount || row.fieldCount > columnCount) {
    throw new Error(
      `column ${Math.min(row.fieldCount, columnCount) + 1}: ` +
        `expected ${columnCount} tab-separated columns, received ${row.fieldCount}`,
    );
  }
  return row;
}

/**
 * Streams a GeoNames table, skipping blank lines and comments, and returns its row count. An error
 * that `handleRow` throws is reported with the file and line.
 */
export async function readTable(
  filePath: string,
  layout: TableLayout,
  handleRow: (row: TableRow) => void,
): Promise<number> {
  let lineNumber = 0;
  let rowCount = 0;

  function handleLine(line: string): void {
    lineNumber += 1;
    if (line.trim() === '' || line.startsWith('#')) {
      return;
    }
    rowCount += 1;
    try {
      handleRow(parseRow(line, layout));
    } catch (error) {
      throw new Error(`line ${lineNumber}, ${formatErrorMessage(error)}`);
    }
  }

  try {
    await readLines(filePath, handleLine);
  } catch (error) {
    throw new Error(`Cannot read ${filePath}: ${formatErrorMessage(error)}`);
  }
  return rowCount;
}
