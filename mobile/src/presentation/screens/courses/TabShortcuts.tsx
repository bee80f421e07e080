import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CourseTab } from '@core/routes/courses';
import { Card, Column, Icon, Row, Text, type IconName } from '@presentation/components';
import { useCourseHue, useTheme } from '@presentation/theme';

const SHORTCUTS: { tab: CourseTab; icon: IconName }[] = [
  { tab: 'assignments', icon: 'clipboard-text-outline' },
  { tab: 'attendance', icon: 'account-check-outline' },
  { tab: 'grades', icon: 'chart-line' },
];

interface TabShortcutsProps {
  courseId: string;
  onSelectTab(tab: CourseTab): void;
}

/** Opens the tabs that the tab strip shows only after scrolling. */
export function TabShortcuts({ courseId, onSelectTab }: TabShortcutsProps): ReactNode {
  const { t } = useTranslation();
  const { text } = useTheme().hues[useCourseHue(courseId)];
  return (
    <Row gap="sm">
      {SHORTCUTS.map(({ tab, icon }) => (
        <Column key={tab} fill>
          <Card padding="none" onPress={() => onSelectTab(tab)}>
            <Column align="center" gap="xs" paddingY="md">
              <Icon name={icon} size={22} color={text} />
              <Text variant="labelStrong" numberOfLines={1} maxFontSizeMultiplier={1.15}>
                {t(`courses.tabs.${tab}`)}
              </Text>
            </Column>
          </Card>
        </Column>
      ))}
    </Row>
  );
}
