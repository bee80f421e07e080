import type { ReactNode } from 'react';
import { getCourseInitials } from '@core/courses';
import { Text, Tile } from '@presentation/components';
import { useCourseHue, useTheme } from '@presentation/theme';

export function CourseTile({ courseId, title }: { courseId: string; title: string }): ReactNode {
  const hue = useCourseHue(courseId);
  const { text } = useTheme().hues[hue];
  return (
    <Tile hue={hue} size={46}>
      <Text aria-hidden variant="bodyStrong" color={text} maxFontSizeMultiplier={1}>
        {getCourseInitials(title)}
      </Text>
    </Tile>
  );
}
