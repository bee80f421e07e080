import type { Section } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@presentation/components';

export function SeatsBadge({ section }: { section: Section }): ReactNode {
  const { t } = useTranslation();
  const { enrollmentCount, capacity } = section;
  if (enrollmentCount >= capacity) return <Badge hue="rose" label={t('enrollments.full')} />;
  return <Badge icon="account-outline" label={`${enrollmentCount}/${capacity}`} />;
}
