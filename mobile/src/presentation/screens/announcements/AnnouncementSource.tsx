import type { Announcement } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@presentation/components';
import { getTextHue, useCourseHue, type Hue } from '@presentation/theme';

interface AnnouncementSourceProps {
  announcement: Announcement;
  children(appearance: { icon: IconName; hue: Hue; label: string }): ReactNode;
}

function CourseHue({
  courseId,
  children,
}: {
  courseId: string;
  children(hue: Hue): ReactNode;
}): ReactNode {
  return children(useCourseHue(courseId));
}

/**
 * Provides the icon, hue and name of an announcement's campus, course or group. It is a component
 * because only a course may call `useCourseHue`.
 */
export function AnnouncementSource({ announcement, children }: AnnouncementSourceProps): ReactNode {
  const { t } = useTranslation();
  const { courseId, scopeId, scopeTitle } = announcement;
  const label = scopeTitle ?? t('announcements.campus');
  if (courseId) {
    return (
      <CourseHue courseId={courseId}>
        {hue => children({ icon: 'book-open-page-variant-outline', hue, label })}
      </CourseHue>
    );
  }
  if (scopeId) return children({ icon: 'account-group-outline', hue: getTextHue(label), label });
  return children({ icon: 'bullhorn-outline', hue: 'rose', label });
}
