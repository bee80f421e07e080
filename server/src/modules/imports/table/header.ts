import type { SheetRow } from '../../../infrastructure/spreadsheets/sheet';

export interface ColumnDefinition<Field extends string> {
  field: Field;
  /** The accepted headers. Of several in one file, the earliest in this list is read. */
  headers: [string, ...string[]];
  /** A row is the header only if it has every column that identifies a record. */
  isKey?: boolean;
  /** Reads the first filled cell of all matching columns, such as NIM beside NIP. */
  mergesColumns?: boolean;
}

interface FileColumn {
  index: number;
  header: string;
}

export interface Header<Field extends string> {
  rowNumber: number;
  columnCount: number;
  definitions: ColumnDefinition<Field>[];
  columnsByField: Map<Field, FileColumn[]>;
  missingKeyHeaders: string[];
  duplicateHeaders: string[];
  ignoredHeaders: string[];
}

const MAX_HEADER_LENGTH = 100;

/** Drops case, spaces, punctuation and a weight such as `(40%)`. */
export function normalizeLabel(label: string): string {
  return label.toLowerCase().replace(/\([\d.,]+ ?%\)|[^\p{L}\p{N}]/gu, '');
}

/** An exact match comes first, because the grade components `Kuis 1.1` and `Kuis 11` can coexist. */
function findDefinition<Field extends string>(
  definitions: ColumnDefinition<Field>[],
  header: string,
): ColumnDefinition<Field> | undefined {
  const label = normalizeLabel(header);
  const matches = definitions.filter(({ headers }) => headers.map(normalizeLabel).includes(label));
  return matches.length === 1
    ? matches[0]
    : matches.find(({ headers }) => headers.includes(header));
}

/** Interprets `row` as the header, however few of its cells match. */
export function matchHeader<Field extends string>(
  { rowNumber, cells }: SheetRow,
  definitions: ColumnDefinition<Field>[],
): Header<Field> {
  const columns = cells.flatMap((cell, index) => {
    if (cell === undefined) return [];
    const header = String(cell).slice(0, MAX_HEADER_LENGTH);
    const definition = findDefinition(definitions, header);
    const rank = definition?.headers.map(normalizeLabel).indexOf(normalizeLabel(header)) ?? 0;
    return [{ index, header, definition, rank }];
  });

  const columnsByField = new Map<Field, FileColumn[]>();
  const missingKeyHeaders: string[] = [];
  const duplicateHeaders: string[] = [];
  for (const definition of definitions) {
    const [best, ...others] = columns
      .filter(column => column.definition === definition)
      .sort((first, second) => first.rank - second.rank);
    if (best) {
      columnsByField.set(definition.field, definition.mergesColumns ? [best, ...others] : [best]);
      if (others[0]?.rank === best.rank) duplicateHeaders.push(best.header);
    } else if (definition.isKey) {
      missingKeyHeaders.push(definition.headers[0]);
    }
  }

  const usedColumns = [...columnsByField.values()].flat();
  return {
    rowNumber,
    columnCount: cells.length,
    definitions,
    columnsByField,
    missingKeyHeaders,
    duplicateHeaders,
    ignoredHeaders: columns
      .filter(column => !usedColumns.includes(column))
      .map(({ header }) => header),
  };
}
