import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SubmissionState } from '@core/assignments';
import { Badge, type BadgeProps } from '@presentation/components';

const appearanceByState: Record<SubmissionState, Omit<BadgeProps, 'label'>> = {
  open: { hue: 'gray', icon: 'circle-outline' },
  dueSoon: { hue: 'orange', icon: 'timer-sand' },
  missing: { hue: 'rose', icon: 'alert-circle-outline' },
  submitted: { hue: 'green', icon: 'check' },
  late: { hue: 'amber', icon: 'clock-alert-outline' },
};

export function SubmissionBadge({ state }: { state: SubmissionState }): ReactNode {
  const { t } = useTranslation();
  return <Badge {...appearanceByState[state]} label={t(`assignments.states.${state}`)} />;
}
