import { ATTENDANCE_STATUSES, type AttendanceCounts } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Icon, Row, Text } from '@presentation/components';
import { radius, useTheme } from '@presentation/theme';
import { appearanceByStatus } from './statusAppearance';

/** Also serves as the legend of the status icons. */
export function StatusTotals({ counts }: { counts: AttendanceCounts }): ReactNode {
  const { t } = useTranslation();
  const { hues } = useTheme();
  return (
    <Row gap="sm">
      {ATTENDANCE_STATUSES.map(status => {
        const { hue, icon } = appearanceByStatus[status];
        const { container, text } = hues[hue];
        const label = t(`attendance.statuses.${status}`);
        return (
          <Column
            key={status}
            accessible
            role="img"
            aria-label={`${label}: ${counts[status]}`}
            padding="sm"
            fill
            style={{ borderRadius: radius.tile, backgroundColor: container }}
          >
            <Row justify="space-between">
              <Text variant="title" color={text} maxFontSizeMultiplier={1.3}>
                {counts[status]}
              </Text>
              <Icon name={icon} size={16} color={text} />
            </Row>
            <Text variant="tab" color={text} numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}
