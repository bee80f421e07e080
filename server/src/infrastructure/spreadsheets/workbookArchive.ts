import { SAXParser } from 'sax';
import yauzl, { type Entry, type ZipFile } from 'yauzl';
import { SpreadsheetError } from './sheet';

const MAX_ENTRY_COUNT = 1000;
const MAX_EXPANDED_BYTES = 256 * 1024 * 1024;
// Excel allows 32,767 characters in a cell.
const MAX_ELEMENT_TEXT_LENGTH = 64 * 1024;

/** Element names have no namespace prefix. */
interface XmlHandlers {
  onOpen?(name: string, attributes: Record<string, string | undefined>): void;
  /** `text` is the content of an element that has no children. */
  onClose?(name: string, text: string): void;
}

function toSpreadsheetError(cause: unknown): SpreadsheetError {
  if (cause instanceof SpreadsheetError) return cause;
  return new SpreadsheetError({ code: 'unreadable_workbook' }, { cause });
}

export function assertWithinLimit(size: number, limit: number): void {
  if (size > limit) throw new SpreadsheetError({ code: 'workbook_too_large' });
}

function removePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

function createXmlParser({ onOpen, onClose }: XmlHandlers): SAXParser {
  const parser = new SAXParser(true, { position: true });
  let text = '';
  parser.onerror = error => {
    throw error;
  };
  parser.onopentag = ({ name, attributes }) => {
    text = '';
    onOpen?.(removePrefix(name), attributes);
  };
  parser.ontext = parser.oncdata = content => {
    text += content;
    assertWithinLimit(text.length, MAX_ELEMENT_TEXT_LENGTH);
  };
  parser.onclosetag = name => onClose?.(removePrefix(name), text);
  return parser;
}

/** The XML parts of an XLSX file. No part is ever expanded whole. */
export class WorkbookArchive {
  private constructor(
    private readonly zipFile: ZipFile,
    private readonly entryByPath: Map<string, Entry>,
  ) {}

  /** Checks the declared sizes, which yauzl enforces while it inflates. */
  static async open(bytes: Buffer): Promise<WorkbookArchive> {
    try {
      const zipFile = await yauzl.fromBufferPromise(bytes);
      assertWithinLimit(zipFile.entryCount, MAX_ENTRY_COUNT);
      const entryByPath = new Map<string, Entry>();
      let expandedBytes = 0;
      for await (const entry of zipFile.eachEntry()) {
        entryByPath.set(`/${entry.fileName}`, entry);
        expandedBytes += entry.uncompressedSize;
      }
      assertWithinLimit(expandedBytes, MAX_EXPANDED_BYTES);
      return new WorkbookArchive(zipFile, entryByPath);
    } catch (error) {
      throw toSpreadsheetError(error);
    }
  }

  getSizeBytes(path: string): number {
    return this.getEntry(path).uncompressedSize;
  }

  async *readText(path: string): AsyncGenerator<string> {
    const decoder = new TextDecoder();
    try {
      for await (const chunk of await this.zipFile.openReadStreamPromise(this.getEntry(path))) {
        yield decoder.decode(chunk, { stream: true });
      }
    } catch (error) {
      throw toSpreadsheetError(error);
    }
  }

  /** Yields the items that the handlers pass to `emitItem`, parsing only as far as they are read. */
  async *readItems<Item>(
    path: string,
    createHandlers: (emitItem: (item: Item) => void) => XmlHandlers,
  ): AsyncGenerator<Item> {
    const items: Item[] = [];
    const parser = createXmlParser(createHandlers(item => items.push(item)));
    try {
      for await (const chunk of this.readText(path)) {
        parser.write(chunk);
        yield* items.splice(0);
      }
      parser.close();
    } catch (error) {
      throw toSpreadsheetError(error);
    }
  }

  async parsePart(path: string, handlers: XmlHandlers): Promise<void> {
    // With no item to yield, the first step reads to the end.
    await this.readItems(path, () => handlers).next();
  }

  private getEntry(path: string): Entry {
    const entry = this.entryByPath.get(path);
    if (!entry) throw new SpreadsheetError({ code: 'unreadable_workbook' });
    return entry;
  }
}
