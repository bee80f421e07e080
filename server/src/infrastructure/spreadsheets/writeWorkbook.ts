// No XLSX library fits the server's 300 MB, of which it uses 150 MB when idle and 270 MB during
// the largest import. Measured with 400,000 rows: write-excel-file 4.1 exhausts the heap, exceljs
// 4.4 adds 147 MB, and excelts 10.2 adds 68 MB, of which 50 MB stays loaded. This module adds 53 MB
// while it writes, and takes a fifth of their CPU time.

import { PassThrough, pipeline, Readable } from 'node:stream';
import { XLSX_MIME_TYPE } from '@sivitas/contract';
import { ZipArchive } from 'archiver-node';
import type { Download } from '../../http/downloads';

type CellValue = string | number | null;

export interface WorkbookColumn<Row> {
  header: string;
  /** In characters. */
  width: number;
  /** Formats the empty cells as Text, which keeps a typed long number but disables formulas. */
  isText?: boolean;
  getValue(row: Row): CellValue;
}

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN_NAMESPACE = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONSHIP_NAMESPACE = `${SCHEMAS}/officeDocument/2006/relationships`;
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';

// Indexes into cellXfs of xl/styles.xml. The number format 49 is Text.
const GENERAL_STYLE = 0;
const TEXT_STYLE = 1;
const HEADER_STYLE = 2;

const staticXmlByPath = {
  '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
    <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
    <Override PartName="/xl/workbook.xml" ContentType="${CONTENT_TYPE_PREFIX}.sheet.main+xml"/>
    <Override PartName="/xl/styles.xml" ContentType="${CONTENT_TYPE_PREFIX}.styles+xml"/>
    <Override PartName="/xl/worksheets/sheet1.xml" ContentType="${CONTENT_TYPE_PREFIX}.worksheet+xml"/>
  </Types>`,
  '_rels/.rels': `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">
    <Relationship Id="rId1" Type="${RELATIONSHIP_NAMESPACE}/officeDocument" Target="xl/workbook.xml"/>
  </Relationships>`,
  'xl/workbook.xml': `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">
    <sheets><sheet name="Sheet1" sheetId="1" r:id="rId1"/></sheets>
  </workbook>`,
  'xl/_rels/workbook.xml.rels': `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">
    <Relationship Id="rId1" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="worksheets/sheet1.xml"/>
    <Relationship Id="rId2" Type="${RELATIONSHIP_NAMESPACE}/styles" Target="styles.xml"/>
  </Relationships>`,
  'xl/styles.xml': `<styleSheet xmlns="${MAIN_NAMESPACE}">
    <fonts count="2">
      <font><sz val="11"/><name val="Calibri"/></font>
      <font><b/><sz val="11"/><name val="Calibri"/></font>
    </fonts>
    <fills count="2">
      <fill><patternFill patternType="none"/></fill>
      <fill><patternFill patternType="gray125"/></fill>
    </fills>
    <borders count="1"><border/></borders>
    <cellStyleXfs count="1"><xf numFmtId="0" fontId="0"/></cellStyleXfs>
    <cellXfs count="3">
      <xf numFmtId="0" fontId="0"/>
      <xf numFmtId="49" fontId="0" applyNumberFormat="1"/>
      <xf numFmtId="49" fontId="1" applyNumberFormat="1" applyFont="1"/>
    </cellXfs>
    <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
  </styleSheet>`,
};

type RowBatches<Row> = AsyncIterable<Row[]> | Iterable<Row[]>;

/** Replaces the characters that XML forbids with spaces. */
function escapeXml(text: string): string {
  return text
    .replace(/[\p{Cc}\uFFFE\uFFFF]/gu, ' ')
    .replace(/[&<>]/g, character => `&#${character.charCodeAt(0)};`);
}

/** Turns the index 27 into `AB`. */
function getColumnLetters(index: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (index % 26));
  return index < 26 ? letter : getColumnLetters(Math.floor(index / 26) - 1) + letter;
}

/** A string becomes a text cell, so that Excel neither rounds a long number nor runs a formula. */
function buildRowXml(rowNumber: number, values: CellValue[], textStyle: number): string {
  const cells = values.map((value, index) => {
    const reference = getColumnLetters(index) + rowNumber;
    if (value === null) return '';
    if (typeof value === 'number') return `<c r="${reference}"><v>${value}</v></c>`;
    return `<c r="${reference}" s="${textStyle}" t="inlineStr"><is><t>${escapeXml(value)}</t></is></c>`;
  });
  return `<row r="${rowNumber}">${cells.join('')}</row>`;
}

async function* generateSheetXml<Row>(
  columns: WorkbookColumn<Row>[],
  rowBatches: RowBatches<Row>,
): AsyncGenerator<string> {
  const columnElements = columns.map(
    ({ width, isText }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1" style="${isText ? TEXT_STYLE : GENERAL_STYLE}"/>`,
  );
  const headers = columns.map(({ header }) => header);
  let rowNumber = 1;
  yield `${XML_DECLARATION}<worksheet xmlns="${MAIN_NAMESPACE}">
    <sheetViews><sheetView workbookViewId="0">
      <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
    </sheetView></sheetViews>
    <cols>${columnElements.join('')}</cols>
    <sheetData>${buildRowXml(rowNumber, headers, HEADER_STYLE)}`;
  for await (const rows of rowBatches) {
    let xml = '';
    for (const row of rows) {
      rowNumber += 1;
      const values = columns.map(column => column.getValue(row));
      xml += buildRowXml(rowNumber, values, TEXT_STYLE);
    }
    yield xml;
  }
  yield '</sheetData></worksheet>';
}

/** Reads `rowBatches` only as fast as the client downloads. `title` names the file. */
export function createWorkbookDownload<Row>(
  title: string,
  columns: WorkbookColumn<Row>[],
  rowBatches: RowBatches<Row>,
): Download {
  const archive = new ZipArchive();
  const sheet = Readable.from(generateSheetXml(columns, rowBatches), { objectMode: false });
  // The archive forwards neither a source's failure nor the client's disconnection.
  const content = pipeline(archive, new PassThrough(), () => sheet.destroy());
  sheet.on('error', error => content.destroy(error));

  for (const [name, xml] of Object.entries(staticXmlByPath)) {
    archive.append(XML_DECLARATION + xml, { name });
  }
  archive.append(sheet, { name: 'xl/worksheets/sheet1.xml' });
  archive.finalize().catch((error: Error) => content.destroy(error));
  return { fileName: `${title.replace(/[/\\]/g, '-')}.xlsx`, mimeType: XLSX_MIME_TYPE, content };
}
