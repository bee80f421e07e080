import type { ActivityCategory, ActivityStatus } from '@sivitas/contract';
import type { SeatAvailability } from '@core/activities';
import type { IconName, Motif } from '@presentation/components';
import type { Hue } from '@presentation/theme';

export const appearanceByCategory: Record<
  ActivityCategory,
  { hue: Hue; motif: Motif; icon: IconName }
> = {
  seminar: { hue: 'indigo', motif: 'kawung', icon: 'presentation' },
  event: { hue: 'orange', motif: 'tumpal', icon: 'party-popper' },
  meeting: { hue: 'teal', motif: 'ikat', icon: 'account-group-outline' },
};

export const hueByStatus: Record<ActivityStatus, Hue> = {
  draft: 'gray',
  open: 'green',
  closed: 'sky',
  cancelled: 'rose',
};

export const hueByAvailability: Record<SeatAvailability, Hue> = {
  available: 'green',
  nearlyFull: 'amber',
  full: 'rose',
};
