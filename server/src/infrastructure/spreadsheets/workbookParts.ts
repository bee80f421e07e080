import { posix } from 'node:path';
import { assertWithinLimit, type WorkbookArchive } from './workbookArchive';

// These parts stay in memory, so their limits are lower than the archive's.
const MAX_SHARED_STRINGS_BYTES = 64 * 1024 * 1024;
const MAX_SHARED_STRING_COUNT = 2_000_000;
const MAX_METADATA_BYTES = 16 * 1024 * 1024;

const WORKBOOK_PATH = '/xl/workbook.xml';
const RELATIONSHIPS_PATH = '/xl/_rels/workbook.xml.rels';

export interface WorkbookParts {
  /** The sheets that are not hidden, in tab order. */
  sheets: { name: string; path: string }[];
  /** The number format of each cell style. Built-in formats other than percentages are absent. */
  numberFormats: (string | undefined)[];
  getSharedString(index: number): string;
}

/** Packs the strings into one buffer, which takes a fraction of the memory of an array. */
async function readSharedStrings(
  archive: WorkbookArchive,
  path: string,
): Promise<WorkbookParts['getSharedString']> {
  assertWithinLimit(archive.getSizeBytes(path), MAX_SHARED_STRINGS_BYTES);
  const buffer = Buffer.alloc(archive.getSizeBytes(path));
  const offsets = [0];
  let byteCount = 0;
  await archive.parsePart(path, {
    onClose(name, text) {
      if (name === 't') byteCount += buffer.write(text, byteCount);
      if (name === 'si') offsets.push(byteCount);
      assertWithinLimit(offsets.length, MAX_SHARED_STRING_COUNT);
    },
  });
  return index => buffer.toString('utf8', offsets[index] ?? 0, offsets[index + 1] ?? 0);
}

async function readNumberFormats(
  archive: WorkbookArchive,
  path: string,
): Promise<WorkbookParts['numberFormats']> {
  assertWithinLimit(archive.getSizeBytes(path), MAX_METADATA_BYTES);
  const formatById = new Map([
    ['9', '0%'],
    ['10', '0.00%'],
  ]);
  const numberFormats: WorkbookParts['numberFormats'] = [];
  await archive.parsePart(path, {
    onOpen(name, { numFmtId = '', formatCode = '' }) {
      if (name === 'numFmt') formatById.set(numFmtId, formatCode);
      // The xf elements before cellXfs describe named styles, which cells do not index.
      if (name === 'cellXfs') numberFormats.length = 0;
      if (name === 'xf') numberFormats.push(formatById.get(numFmtId));
    },
  });
  return numberFormats;
}

/** Reads everything that the cells of a sheet refer to. */
export async function readWorkbookParts(archive: WorkbookArchive): Promise<WorkbookParts> {
  assertWithinLimit(
    archive.getSizeBytes(RELATIONSHIPS_PATH) + archive.getSizeBytes(WORKBOOK_PATH),
    MAX_METADATA_BYTES,
  );
  const pathById = new Map<string, string>();
  const pathByType = new Map<string, string>();
  await archive.parsePart(RELATIONSHIPS_PATH, {
    onOpen(_name, { Id, Type, Target }) {
      if (!Id || !Type || !Target) return;
      const path = posix.resolve('/xl', Target);
      pathById.set(Id, path);
      pathByType.set(posix.basename(Type), path);
    },
  });

  const sheetNameByPath = new Map<string, string>();
  await archive.parsePart(WORKBOOK_PATH, {
    onOpen(element, { name = '', state = 'visible', 'r:id': id = '' }) {
      const path = pathById.get(id);
      if (element === 'sheet' && state === 'visible' && path) sheetNameByPath.set(path, name);
    },
  });

  const stylesPath = pathByType.get('styles');
  const stringsPath = pathByType.get('sharedStrings');
  return {
    sheets: [...sheetNameByPath].map(([path, name]) => ({ name, path })),
    numberFormats: stylesPath ? await readNumberFormats(archive, stylesPath) : [],
    getSharedString: stringsPath ? await readSharedStrings(archive, stringsPath) : () => '',
  };
}
