import type { Section } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '@hooks/useFormatter';
import { Icon, Row, Text, type IconName } from '@presentation/components';
import { spacing } from '@presentation/theme';
import { summarizeMeetings, summarizeRooms } from './sectionLabels';

function IconLabel({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row gap="xs" style={{ maxWidth: '100%' }}>
      <Icon name={icon} size={16} />
      <Text variant="secondary" numberOfLines={1}>
        {text}
      </Text>
    </Row>
  );
}

/** The times and rooms of a section, at the bottom of its card. */
export function MeetingSummary({ meetings }: Pick<Section, 'meetings'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const roomsText = summarizeRooms(meetings);
  return (
    <Row wrap gap="xs" style={{ columnGap: spacing.lg }}>
      <IconLabel
        icon="clock-outline"
        text={summarizeMeetings(formatter, meetings) || t('courses.noMeetings')}
      />
      {roomsText ? <IconLabel icon="map-marker-outline" text={roomsText} /> : null}
    </Row>
  );
}
