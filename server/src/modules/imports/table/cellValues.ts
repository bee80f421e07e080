import { timeSchema, type Role } from '@sivitas/contract';
import type { Cell } from '../../../infrastructure/spreadsheets/sheet';
import { normalizeLabel } from './header';

const MINUTES_PER_DAY = 24 * 60;
/** Excel keeps 15 significant digits, so this is the smallest integer that it can damage. */
const MIN_DAMAGED_NUMBER = 1e15;
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+E\+?|E\+)\d+$/i;
const TIME_PATTERN =
  /^(?:[\d-]{10}[T ])?(\d{1,2})[.:](\d\d)(?:[.:]00(?:\.0+)?)? ?(AM|PM|WIB|WITA|WIT|Z)?$/i;

/** Returns undefined for a cell that it cannot interpret. */
export type CellParser<Value> = (cell: Cell) => Value | undefined;

function createLabelParser<Value>(entries: [Value, string[]][]): CellParser<Value> {
  const valueByLabel = new Map(
    entries.flatMap(([value, labels]) => labels.map(label => [label, value] as const)),
  );
  return cell => valueByLabel.get(normalizeLabel(String(cell)));
}

export const parseRole = createLabelParser<Role>([
  ['student', ['student', 'mahasiswa', 'mahasiswi', 'mhs']],
  ['lecturer', ['lecturer', 'dosen', 'pengajar']],
  ['admin', ['admin', 'administrator']],
]);

export const parseBoolean = createLabelParser([
  [true, ['true', 'yes', 'y', 'ya', '1', 'active', 'aktif', 'benar']],
  [false, ['false', 'no', 'n', 'tidak', '0', 'inactive', 'nonaktif', 'tidakaktif', 'salah']],
]);

export const parseWeekday = createLabelParser([
  [1, ['1', 'senin', 'sen', 'monday', 'mon']],
  [2, ['2', 'selasa', 'sel', 'tuesday', 'tue']],
  [3, ['3', 'rabu', 'rab', 'wednesday', 'wed']],
  [4, ['4', 'kamis', 'kam', 'thursday', 'thu']],
  [5, ['5', 'jumat', 'jum', 'friday', 'fri']],
  [6, ['6', 'sabtu', 'sab', 'saturday', 'sat']],
  [7, ['7', 'minggu', 'min', 'ahad', 'sunday', 'sun']],
]);

export function isDamagedNumber(cell: Cell): boolean {
  return typeof cell === 'number'
    ? cell >= MIN_DAMAGED_NUMBER
    : SCIENTIFIC_NOTATION_PATTERN.test(cell);
}

function formatTime(hour: number, minute: number): string | undefined {
  const time = [hour, minute].map(part => String(part).padStart(2, '0')).join(':');
  return timeSchema.safeParse(time).data;
}

function parseNumericTime(value: number): string | undefined {
  // With English regional settings, Excel stores a typed 07.30 as the number 7.3.
  if (value >= 1 && value < 24) return parseTime(value.toFixed(2));
  if (Number.isInteger(value)) return undefined;
  // A time cell is a fraction of a day, after the whole days of its date.
  const minuteOfDay = Math.round((value % 1) * MINUTES_PER_DAY);
  return formatTime(Math.floor(minuteOfDay / 60), minuteOfDay % 60);
}

/** Returns `HH:mm`. */
export function parseTime(cell: Cell): string | undefined {
  if (typeof cell === 'number') return parseNumericTime(cell);
  const [, hour, minute, suffix] = TIME_PATTERN.exec(cell.toUpperCase()) ?? [];
  if (suffix !== 'AM' && suffix !== 'PM') return formatTime(Number(hour), Number(minute));
  return formatTime((Number(hour) % 12) + (suffix === 'PM' ? 12 : 0), Number(minute));
}

/** Reads `07.30-09.10` and `07.30 s.d. 09.10`. */
export function parseTimeRange(cell: Cell): { start: string; end: string } | undefined {
  const times = String(cell)
    .split(/ ?(?:[-–—]|s[./]d\.?) ?/i)
    .map(parseTime);
  const [start, end] = times;
  return start && end && times.length === 2 ? { start, end } : undefined;
}
