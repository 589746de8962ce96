import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';

import { parseDecimal } from '@/domain/input/parseDecimal';

import { RefusedInputError } from './output';

export interface CsvRow<Column extends string> {
  /** Trimmed. Empty for a blank cell or an absent optional column. */
  getText(column: Column): string;
  /** Null for a blank cell. Refuses text that is not a non-negative number. */
  getNumber(column: Column): number | null;
  /** Returns the error to throw for the cell, which names its file, line and value. */
  createRefusal(column: Column, expectation: string): RefusedInputError;
}

const DELIMITERS = [',', ';', '\t'];
const EXPONENT_PATTERN = /^\d+(\.\d+)?e[+-]?\d{1,2}$/i;
const MISSING_VALUE_PATTERN = /^(n\/?a|nan|null|none|-+)?$/i;

/** Reads the rows below the first line that names all `requiredColumns`, in any order and case. */
export function readCsv<Column extends string>(
  filePath: string,
  requiredColumns: readonly Column[],
  optionalColumns: readonly Column[] = [],
): CsvRow<Column>[] {
  const lines = readLines(filePath);
  const header = findHeader(lines, requiredColumns);
  if (!header) {
    throw new RefusedInputError(
      'invalid_file',
      `${filePath} must be UTF-8 CSV with the columns ${requiredColumns.join(', ')}`,
    );
  }
  const { lineIndex, delimiter, names } = header;
  for (const column of [...requiredColumns, ...optionalColumns]) {
    if (names.indexOf(column) !== names.lastIndexOf(column)) {
      throw new RefusedInputError('invalid_file', `${filePath} has the column ${column} twice`);
    }
  }

  const rows: CsvRow<Column>[] = [];
  try {
    parse(lines.join('\n'), {
      delimiter,
      from_line: lineIndex + 2,
      trim: true,
      relax_quotes: true,
      relax_column_count: true,
      skip_records_with_empty_values: true,
      on_record(cells, { lines: lineNumber }) {
        rows.push(createRow(`${filePath} line ${lineNumber}`, names, cells));
        return null;
      },
    });
  } catch (error) {
    throw new RefusedInputError('invalid_file', `${filePath}: ${String(error)}`);
  }
  return rows;
}

function readLines(filePath: string): string[] {
  try {
    return readFileSync(filePath, 'utf8').split(/\r\n|\r|\n/);
  } catch (error) {
    throw new RefusedInputError('unreadable_file', `Cannot read ${filePath}: ${String(error)}`);
  }
}

function findHeader(
  lines: string[],
  requiredColumns: readonly string[],
): { lineIndex: number; delimiter: string; names: string[] } | null {
  for (const [lineIndex, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const names = line.split(delimiter).map(toColumnName);
      if (requiredColumns.every((column) => names.includes(column))) {
        return { lineIndex, delimiter, names };
      }
    }
  }
  return null;
}

function toColumnName(cell: string): string {
  return cell
    .replaceAll('"', '')
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
}

function createRow<Column extends string>(
  location: string,
  names: string[],
  cells: string[],
): CsvRow<Column> {
  // An unquoted decimal comma shifts every later cell into the wrong column.
  if (cells.slice(names.length).some((cell) => cell !== '')) {
    throw new RangeError(`${location} has ${cells.length} cells for ${names.length} columns`);
  }
  const row: CsvRow<Column> = {
    getText: (column) => cells[names.indexOf(column)]?.trim() ?? '',
    getNumber(column) {
      const text = row.getText(column);
      if (MISSING_VALUE_PATTERN.test(text)) return null;
      const value = EXPONENT_PATTERN.test(text) ? Number(text) : parseDecimal(text);
      if (value === null) throw row.createRefusal(column, 'a non-negative number');
      return value;
    },
    createRefusal: (column, expectation) =>
      new RefusedInputError(
        'invalid_value',
        `${location}: ${column} must be ${expectation}, received "${row.getText(column)}"`,
      ),
  };
  return row;
}
