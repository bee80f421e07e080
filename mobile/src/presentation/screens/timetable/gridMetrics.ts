import { toMinuteOfDay } from '@sivitas/contract';

export const HOUR_HEIGHT = 62;
export const HOUR_LABEL_WIDTH = 36;

/** The distance of `time` from the top of a grid that begins at `startHour`. */
export function getTimeOffset(time: string, startHour: number): number {
  return (toMinuteOfDay(time) / 60 - startHour) * HOUR_HEIGHT;
}
