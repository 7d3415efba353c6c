export interface Column {
  index: number;
  name: string;
}

const INTEGER_PATTERN = /^-?\d{1,15}$/;
const DECIMAL_PATTERN = /^-?\d+(\.\d+)?(e[-+]?\d+)?$/i;

/** One line of a tab-separated table. A getter throws an error that names the column and value. */
export class TableRow {
  private readonly line: string;
  /** The offset of the end of each field. Most fields are never read, so the line is not split. */
  private readonly fieldEnds: number[] = [];

  constructor(line: string) {
    this.line = line;
    for (let end = line.indexOf('\t'); end !== -1; end = line.indexOf('\t', end + 1)) {
      this.fieldEnds.push(end);
    }
    this.fieldEnds.push(line.length);
  }

  get fieldCount(): number {
    return this.fieldEnds.length;
  }

  getText({ index }: Column): string {
    const start = index === 0 ? 0 : (this.fieldEnds[index - 1] ?? this.line.length) + 1;
    return this.line.slice(start, this.fieldEnds[index]).trim();
  }

  /** For text that is retained: a V8 substring keeps the whole chunk that it was cut from alive. */
  copyText(column: Column): string {
    const text = this.getText(column);
    return text === '' ? '' : Buffer.from(text).toString();
  }

  getInteger(column: Column): number {
    const text = this.getText(column);
    if (!INTEGER_PATTERN.test(text)) {
      throw this.createError(column, 'an integer');
    }
    return Number(text);
  }

  getOptionalInteger(column: Column): number | null {
    return this.getText(column) === '' ? null : this.getInteger(column);
  }

  getDegrees(column: Column, limitDeg: number): number {
    const text = this.getText(column);
    const degrees = Number(text);
    if (!DECIMAL_PATTERN.test(text) || Math.abs(degrees) > limitDeg) {
      throw this.createError(column, `a decimal number from -${limitDeg} to ${limitDeg}`);
    }
    return degrees;
  }

  getFlag(column: Column): boolean {
    const text = this.getText(column);
    if (text !== '' && text !== '0' && text !== '1') {
      throw this.createError(column, '1, 0 or an empty field');
    }
    return text === '1';
  }

  createError(column: Column, expectation: string): Error {
    return new Error(
      `column ${column.index + 1} (${column.name}): ` +
        `expected ${expectation}, received "${this.getText(column)}"`,
    );
  }
}
