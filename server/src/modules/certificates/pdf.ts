import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import createLimiter from 'p-limit';
import PDFDocument from 'pdfkit';
import { BAND_WIDTH, drawBand, drawQrCode, drawWatermark, palette } from './pdfArtwork';

interface CertificateContent {
  number: string;
  verificationUrl: string;
  institutionName: string;
  fullName: string;
  memberNumber: string;
  unit: string;
  activityTitle: string;
  dateText: string;
  place: string;
  organizerName: string;
}

interface TextStyle {
  weight: 'Medium' | 'Bold' | 'ExtraBold';
  size: number;
  color: string;
  /** The text shrinks until it is no taller than this. */
  maxHeight: number;
  width?: number;
  characterSpacing?: number;
}

const FONT_DIRECTORY = join(import.meta.dirname, '../../../assets/fonts');

// In points, on a landscape A4 page of 842 x 595.
const CONTENT_LEFT = BAND_WIDTH + 56;
const CONTENT_WIDTH = 518;
const CONTENT_RIGHT = CONTENT_LEFT + CONTENT_WIDTH;
const FOOTER_TOP = 468;
const QR_SIZE = 74;

const CAPTION: TextStyle = { weight: 'Medium', size: 12, color: palette.secondary, maxHeight: 24 };
const STRONG: TextStyle = { weight: 'Bold', size: 13, color: palette.text, maxHeight: 36 };

/** The font has no emoji, which would print as empty boxes. */
function toPrintableText(text: string): string {
  return text
    .replace(/\p{Emoji_Presentation}|\p{Extended_Pictographic}\uFE0F|\u200D/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Writes `text` at the document's cursor, and moves the cursor below it. */
function writeText(document: PDFKit.PDFDocument, text: string, style: TextStyle): void {
  const printableText = toPrintableText(text);
  const { width = CONTENT_WIDTH, characterSpacing = 0.15 } = style;
  const options = { width, characterSpacing };
  document.font(join(FONT_DIRECTORY, `PlusJakartaSans-${style.weight}.ttf`));
  let { size } = style;
  while (document.fontSize(size).heightOfString(printableText, options) > style.maxHeight) {
    size *= 0.95;
  }
  document.fillColor(style.color).text(printableText, options);
}

function writeHeading(document: PDFKit.PDFDocument, content: CertificateContent): void {
  document.x = CONTENT_LEFT;
  document.y = 48;
  writeText(document, content.institutionName.toUpperCase(), {
    ...STRONG,
    color: palette.indigo,
    maxHeight: 24,
    characterSpacing: 1.6,
  });
  writeText(document, 'Sertifikat', {
    weight: 'ExtraBold',
    size: 54,
    color: palette.deepIndigo,
    maxHeight: 70,
  });
  writeText(document, `Certificate of Participation · No. ${content.number}`, {
    ...CAPTION,
    size: 13,
  });
}

function writeAward(document: PDFKit.PDFDocument, content: CertificateContent): void {
  document.y = 206;
  writeText(document, 'Diberikan kepada / Awarded to', CAPTION);
  writeText(document, content.fullName, {
    ...STRONG,
    weight: 'ExtraBold',
    size: 42,
    maxHeight: 68,
  });
  document.y += 4;
  writeText(document, [content.memberNumber, content.unit].filter(Boolean).join(' · '), CAPTION);

  document.y = 332;
  writeText(document, 'Sebagai peserta / As a participant in', CAPTION);
  document.y += 2;
  writeText(document, content.activityTitle, {
    ...STRONG,
    size: 24,
    color: palette.deepIndigo,
    maxHeight: 70,
  });
  document.y += 5;
  writeText(document, `${content.dateText} · ${content.place}`, CAPTION);
}

function writeFooter(document: PDFKit.PDFDocument, content: CertificateContent): void {
  document.rect(CONTENT_LEFT, FOOTER_TOP, CONTENT_WIDTH, 1).fill(palette.border);
  document.y = FOOTER_TOP + 38;
  writeText(document, 'Penyelenggara / Organizer', { ...CAPTION, size: 10 });
  writeText(document, content.organizerName, { ...STRONG, width: 270 });

  const qrLeft = CONTENT_RIGHT - QR_SIZE;
  drawQrCode(document, content.verificationUrl, { x: qrLeft, y: FOOTER_TOP + 16, size: QR_SIZE });
  document.x = qrLeft - 122;
  document.y = FOOTER_TOP + 40;
  writeText(document, 'Pindai untuk verifikasi', { ...STRONG, size: 10, width: 118 });
  writeText(document, 'Scan to verify', { ...CAPTION, size: 10, width: 118 });
}

/** One page in both languages, as a diploma supplement (SKPI) is. */
function drawCertificate(content: CertificateContent): Promise<Buffer> {
  const document = new PDFDocument({
    size: 'A4',
    layout: 'landscape',
    margin: 0,
    lang: 'id',
    info: { Title: `Sertifikat ${content.number}`, Author: content.institutionName },
  });
  drawWatermark(document);
  drawBand(document);
  writeHeading(document, content);
  writeAward(document, content);
  writeFooter(document, content);
  document.end();
  return buffer(document);
}

const runSerially = createLimiter(1);

/** Drawing blocks the event loop, so certificates take turns with each other and with other requests. */
export function renderCertificatePdf(content: CertificateContent): Promise<Buffer> {
  return runSerially(async () => {
    await setImmediate();
    return drawCertificate(content);
  });
}
