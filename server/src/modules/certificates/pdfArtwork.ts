import QRCode from 'qrcode';

export const palette = {
  deepIndigo: '#312E81',
  indigo: '#4F46E5',
  paleIndigo: '#F3F5FF',
  amber: '#FBBF24',
  white: '#FFFFFF',
  text: '#111827',
  secondary: '#5F6776',
  border: '#E5E7EB',
};

interface Flower {
  x: number;
  y: number;
  scale: number;
  color: string;
  accentColor: string;
}

const TILE_SIZE = 54;
export const BAND_WIDTH = 4 * TILE_SIZE;

/** Overlapping circles on a square grid and on its centers form the kawung's petals. */
function drawKawungPattern(document: PDFKit.PDFDocument): void {
  const radius = TILE_SIZE / 2;
  for (let y = 0; y <= document.page.height + radius; y += TILE_SIZE) {
    for (let x = 0; x <= BAND_WIDTH; x += TILE_SIZE) {
      document.circle(x, y, radius).circle(x + radius, y + radius, radius);
      document.circle(x, y, 1).circle(x + radius, y + radius, 1);
    }
  }
  document.lineWidth(0.7).strokeOpacity(0.24).stroke(palette.white).strokeOpacity(1);
}

/** The mark, 68 points wide at a `scale` of 1. */
function drawFlower(document: PDFKit.PDFDocument, flower: Flower): void {
  const { x, y, scale, color, accentColor } = flower;
  for (const angle of [45, 135, 225, 315]) {
    document.save().translate(x, y).scale(scale).rotate(angle);
    document.ellipse(0, -23, 10.5, 19.5).fill(angle === 45 ? accentColor : color);
    document.restore();
  }
}

function drawSeal(document: PDFKit.PDFDocument, x: number, y: number): void {
  document.circle(x, y, 62).fill(palette.deepIndigo);
  document.circle(x, y, 62).lineWidth(2).stroke(palette.amber);
  document.circle(x, y, 55).lineWidth(0.5).stroke(palette.amber);
  drawFlower(document, { x, y, scale: 1, color: palette.white, accentColor: palette.amber });
}

export function drawWatermark(document: PDFKit.PDFDocument): void {
  const color = palette.paleIndigo;
  drawFlower(document, { x: 748, y: 250, scale: 5.4, color, accentColor: color });
}

/** The batik band with the seal, along the page's left edge. */
export function drawBand(document: PDFKit.PDFDocument): void {
  const { height } = document.page;
  const gradient = document.linearGradient(0, height, BAND_WIDTH, 0);
  gradient.stop(0, palette.deepIndigo).stop(1, palette.indigo);

  document.save().rect(0, 0, BAND_WIDTH, height).clip();
  document.rect(0, 0, BAND_WIDTH, height).fill(gradient);
  drawKawungPattern(document);
  drawSeal(document, BAND_WIDTH / 2, 2 * TILE_SIZE);
  document.restore();
  document.rect(BAND_WIDTH, 0, 5, height).fill(palette.amber);
}

/** Draws vector modules, which stay sharp in print, and makes the square a link to `url`. */
export function drawQrCode(
  document: PDFKit.PDFDocument,
  url: string,
  { x, y, size }: { x: number; y: number; size: number },
): void {
  const { modules } = QRCode.create(url);
  document.save().translate(x, y);
  document.scale(size / modules.size);
  for (let row = 0; row < modules.size; row++) {
    for (let column = 0; column < modules.size; column++) {
      if (modules.get(row, column)) document.rect(column, row, 1, 1);
    }
  }
  document.fill(palette.text).restore();
  document.link(x, y, size, size, url);
}
