import type { AttendanceStatus } from '@sivitas/contract';
import type { IconName } from '@presentation/components';
import type { Hue } from '@presentation/theme';

export const appearanceByStatus: Record<AttendanceStatus, { hue: Hue; icon: IconName }> = {
  present: { hue: 'green', icon: 'check' },
  late: { hue: 'amber', icon: 'clock-outline' },
  excused: { hue: 'sky', icon: 'email-outline' },
  absent: { hue: 'rose', icon: 'close' },
};
