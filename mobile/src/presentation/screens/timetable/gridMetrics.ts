import { toMinuteOfDay } from '@sivitas/contract';

export const HOUR_HEIGHT = 62;
export const HOUR_LABEL_WIDTH = 36;
/** Fits a word of eight letters. */
const MIN_LANE_WIDTH = 56;

/** The distance of `time` from the top of a grid that begins at `startHour`. */
export function getTimeOffset(time: string, startHour: number): number {
  return (toMinuteOfDay(time) / 60 - startHour) * HOUR_HEIGHT;
}

/** Lanes that do not fit in `availableWidth` end in half a lane, which shows that the grid scrolls. */
export function calculateLaneWidth(availableWidth: number, laneCount: number): number {
  const fittingLaneCount = Math.floor(availableWidth / MIN_LANE_WIDTH);
  return availableWidth / (laneCount <= fittingLaneCount ? laneCount : fittingLaneCount - 0.5);
}
