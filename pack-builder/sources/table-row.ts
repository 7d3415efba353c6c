export interface Column {
  index: number;
  name: string;
}

const INTEGER_PATTERN = /^-?\d{1,15}$/;
const DECIMAL_PATTERN = /^-?\d+(\.\d+)?(e[-+]?\d+)?$/i;

/** One line of a tab-separated table. A getter throws an error that names the column and value. */
export class TableRow {
  private readonly fields: string[];

  constructor(fields: string[]) {
    this.fields = fields;
  }

  getText(column: Column): string {
    return (this.fields[column.index] ?? '').trim();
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
