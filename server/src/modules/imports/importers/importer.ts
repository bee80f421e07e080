import { setImmediate } from 'node:timers/promises';
import type { ImportOptions } from '@sivitas/contract';
import type { Actor, InstitutionContext } from '../../../context';
import type { ColumnDefinition } from '../table/header';
import type { ImportRow } from '../table/importRow';
import { BATCH_SIZE } from '../table/readTable';
import type { ReportBuilder } from '../table/reportBuilder';

/** The command line has no actor. */
export type ImportContext = InstitutionContext & { actor?: Actor };

/** An importer checks each batch of rows, and writes it while `report.shouldWrite` holds. */
export interface ImportRun {
  context: ImportContext;
  options: ImportOptions;
  report: ReportBuilder;
  readBatches<Field extends string>(
    columns: ColumnDefinition<Field>[],
  ): AsyncIterable<ImportRow<Field>[]>;
}

/** Yields to the event loop between batches, so that the server keeps answering. */
export async function* splitIntoBatches<Item>(items: Item[]): AsyncGenerator<Item[]> {
  for (let index = 0; index < items.length; index += BATCH_SIZE) {
    yield items.slice(index, index + BATCH_SIZE);
    await setImmediate();
  }
}
