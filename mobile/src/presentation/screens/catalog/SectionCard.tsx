import type { CourseSection } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { Column, IconButton, IconTile, ListRow, Row, RowCard } from '@presentation/components';
import { useCourseHue } from '@presentation/theme';
import { joinDetails } from '@shared/formatter';
import { MeetingSummary } from '../courses/MeetingSummary';
import { SeatsBadge } from '../enrollments/SeatsBadge';

interface SectionCardProps {
  section: CourseSection;
  onOpenMenu(): void;
}

export function SectionCard({ section, onOpenMenu }: SectionCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hue = useCourseHue(section.courseId);
  const title = t('courses.className', { name: section.name });
  return (
    <RowCard>
      <ListRow
        leading={<IconTile icon="human-male-board" hue={hue} />}
        title={title}
        subtitle={section.lecturerName}
        action={
          <IconButton
            variant="plain"
            icon="dots-horizontal"
            label={`${t('common.actions.more')}: ${joinDetails(title, section.termName)}`}
            onPress={onOpenMenu}
          />
        }
        onPress={() => navigation.navigate('CourseDetail', { sectionId: section.id })}
      />
      <Row gap="md" paddingX="lg" paddingY="sm">
        <Column fill>
          <MeetingSummary meetings={section.meetings} />
        </Column>
        <SeatsBadge section={section} />
      </Row>
    </RowCard>
  );
}
