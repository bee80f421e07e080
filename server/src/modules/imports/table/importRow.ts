import {
  parseDecimal,
  toFieldIssue,
  toImportIssueCode,
  type ImportChange,
  type ImportIssue,
  type ImportIssueCode,
  type ImportValue,
} from '@sivitas/contract';
import { isDeepStrictEqual } from 'node:util';
import type { z } from 'zod';
import type { Cell, SheetRow } from '../../../infrastructure/spreadsheets/sheet';
import { isDamagedNumber, type CellParser } from './cellValues';
import type { Header } from './header';
import type { ReportBuilder } from './reportBuilder';

const MAX_QUOTED_VALUE_LENGTH = 80;
const FORMULA_ERROR_PATTERN = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!)$/;

type IssueDetails = Pick<ImportIssue, 'limit' | 'name' | 'otherRow'>;

/** One data row. Each `read` method returns undefined for a blank cell, and for one it reports. */
export class ImportRow<Field extends string> {
  readonly rowNumber: number;
  private readonly cells: SheetRow['cells'];
  private readonly refusedFields: Field[] = [];

  constructor(
    { rowNumber, cells }: SheetRow,
    private readonly header: Header<Field>,
    private readonly report: ReportBuilder,
  ) {
    this.rowNumber = rowNumber;
    this.cells = cells;
  }

  get hasErrors(): boolean {
    return this.refusedFields.length > 0;
  }

  hasColumn(field: Field): boolean {
    return this.header.columnsByField.has(field);
  }

  hasValue(field: Field): boolean {
    return this.getCell(field) !== undefined;
  }

  /** The header as the file spells it, or the default header of a column that the file lacks. */
  getHeader(field: Field): string {
    return (
      this.findColumn(field)?.header ??
      this.header.definitions.find(definition => definition.field === field)?.headers[0] ??
      field
    );
  }

  /** Reports each of `fields` that is blank. */
  requireValues(...fields: Field[]): void {
    for (const field of fields) {
      if (!this.hasValue(field)) this.addError(field, 'required');
    }
  }

  readValue<Value>(
    field: Field,
    parseCell: CellParser<Value>,
    errorCode: ImportIssueCode,
  ): Value | undefined {
    const cell = this.getCell(field);
    if (cell === undefined) return undefined;
    const value = parseCell(cell);
    if (value === undefined) this.addError(field, errorCode);
    return value;
  }

  readText(field: Field, schema: z.ZodType<string>): string | undefined {
    const text = this.readValue(
      field,
      cell => (FORMULA_ERROR_PATTERN.test(String(cell)) ? undefined : String(cell)),
      'invalid',
    );
    return this.validateValue(field, schema, text);
  }

  /** Reads `'26001` and `26001.0`, which spreadsheets and scripts write, as `26001`. */
  readIdentifier(field: Field, schema: z.ZodType<string>): string | undefined {
    const cell = this.getCell(field);
    if (cell !== undefined && isDamagedNumber(cell)) {
      this.addError(field, 'damaged_number');
      return undefined;
    }
    return this.readText(field, schema)
      ?.replace(/^'(?=\w)/, '')
      .replace(/^(\d{5,})[.,]00?$/, '$1');
  }

  readDecimal(field: Field, schema: z.ZodType<number>): number | undefined {
    const value = parseDecimal(String(this.getCell(field) ?? ''));
    return this.validateValue(field, schema, value ?? undefined);
  }

  /** Refuses `1.000`, which can mean one or a thousand. */
  readInteger(field: Field, schema: z.ZodType<number>): number | undefined {
    if (!/^\d+[.,]\d{3}$/.test(String(this.getCell(field)))) return this.readDecimal(field, schema);
    this.addError(field, 'not_an_integer');
    return undefined;
  }

  /** Records this row as the first with `key`, or reports that it repeats an earlier row. */
  requireUnique<Key>(field: Field, key: Key | undefined, rowNumberByKey: Map<Key, number>): void {
    if (key === undefined) return;
    const otherRow = rowNumberByKey.get(key);
    if (otherRow === undefined) rowNumberByKey.set(key, this.rowNumber);
    else this.addError(field, 'repeated_value', { otherRow });
  }

  /** Returns one entry if `to` differs from `from`, and otherwise none. */
  describeChange(field: Field, from: ImportValue, to: ImportValue): ImportChange['fields'] {
    return isDeepStrictEqual(from, to) ? [] : [{ column: this.getHeader(field), from, to }];
  }

  /** Only the first error of a cell is reported. */
  addError(field: Field, code: ImportIssueCode, details?: IssueDetails): void {
    if (this.refusedFields.includes(field)) return;
    this.refusedFields.push(field);
    if (code === 'required' && !this.hasColumn(field))
      this.report.addMissingColumn(this.getHeader(field));
    else this.report.addError(this.createIssue(field, code, details));
  }

  addSkip(field: Field, code: ImportIssueCode, details?: IssueDetails): void {
    this.report.addSkip(this.createIssue(field, code, details));
  }

  private createIssue(field: Field, code: ImportIssueCode, details?: IssueDetails): ImportIssue {
    const value = this.getCell(field)?.toString().slice(0, MAX_QUOTED_VALUE_LENGTH);
    return { code, row: this.rowNumber, column: this.findColumn(field)?.header, value, ...details };
  }

  private validateValue<Value>(
    field: Field,
    schema: z.ZodType<Value>,
    input: Value | undefined,
  ): Value | undefined {
    if (input === undefined) return undefined;
    const { data, error } = schema.safeParse(input);
    for (const issue of error?.issues ?? []) {
      const { reason, limit } = toFieldIssue(Object.assign(issue, { input }));
      this.addError(field, toImportIssueCode(reason), { limit });
    }
    return data;
  }

  private findColumn(field: Field): { index: number; header: string } | undefined {
    const columns = this.header.columnsByField.get(field);
    return columns?.find(({ index }) => this.cells[index] !== undefined) ?? columns?.[0];
  }

  private getCell(field: Field): Cell | undefined {
    const column = this.findColumn(field);
    return column && this.cells[column.index];
  }
}
