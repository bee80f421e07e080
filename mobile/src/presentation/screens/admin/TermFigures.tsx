import type { AdminOverview, Term } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getTermProgress } from '@core/termProgress';
import { useCampusDate } from '@hooks/useCampusDate';
import { useFormatter } from '@hooks/useFormatter';
import { Column, Hero, Row, Stat, Text } from '@presentation/components';
import { brandColors, radius } from '@presentation/theme';
import { joinDetails } from '@shared/formatter';

function useProgressLabel(term: Term): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const progress = getTermProgress(term, useCampusDate());
  switch (progress.phase) {
    case 'upcoming':
      return t('admin.termStarts', { date: formatDate(term.startDate, 'medium') });
    case 'running':
      return t('admin.termWeek', progress);
    case 'ended':
      return t('admin.termEnded', { date: formatDate(term.endDate, 'medium') });
  }
}

export function TermFigures({
  term,
  overview,
}: {
  term: Term;
  overview: AdminOverview;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const progressLabel = useProgressLabel(term);
  const { activeMemberCount, sectionCount, seatCount, enrollmentCount } = overview;
  const filledPercentage = seatCount === 0 ? 0 : Math.round((enrollmentCount / seatCount) * 100);

  return (
    <Hero gap="md" padding="lg" style={{ borderRadius: radius.hero }}>
      <Column gap="xxs">
        <Text variant="secondary" color={brandColors.onHeroSecondary}>
          {joinDetails(t('admin.activeTerm'), progressLabel)}
        </Text>
        <Text variant="title" color={brandColors.onHero}>
          {term.name}
        </Text>
      </Column>
      <Row gap="sm" align="flex-start">
        <Stat
          isOnHero
          value={formatNumber(activeMemberCount)}
          label={t('admin.figures.members', { count: activeMemberCount })}
        />
        <Stat
          isOnHero
          value={formatNumber(sectionCount)}
          label={t('admin.figures.sections', { count: sectionCount })}
        />
        <Stat isOnHero value={`${filledPercentage}%`} label={t('admin.figures.seatsFilled')} />
      </Row>
    </Hero>
  );
}
