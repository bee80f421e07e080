import type { CampusTime } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { getHourRange, type HourRange, type TimetableDay } from '@core/timetable';
import { useFormatter } from '@hooks/useFormatter';
import { Column, Row, Text, useBottomInset, useScrollProps } from '@presentation/components';
import {
  brandColors,
  createThemedStyles,
  radius,
  sizes,
  spacing,
  useTheme,
} from '@presentation/theme';
import { getTimeOffset, HOUR_HEIGHT, HOUR_LABEL_WIDTH } from './gridMetrics';
import { MeetingBlock } from './MeetingBlock';

const GRID_MARGINS = HOUR_LABEL_WIDTH + spacing.xs;

interface WeekGridProps {
  days: TimetableDay[];
  now: CampusTime;
  onRefresh?(): Promise<unknown>;
}

/** A day is as wide as its lanes, so that side-by-side meetings stay readable. */
function countLanes({ entries }: TimetableDay): number {
  return Math.max(1, ...entries.map(entry => entry.laneCount));
}

function DayHeading({ day, isToday }: { day: TimetableDay; isToday: boolean }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  return (
    <Column accessible align="center" gap="xxs" style={{ flex: countLanes(day) }}>
      <Text variant="caption" maxFontSizeMultiplier={1.3}>
        {formatDate(day.date, 'weekdayAbbreviation')}
      </Text>
      <View style={[styles.dayNumber, isToday && styles.today]}>
        <Text
          variant="bodyStrong"
          color={isToday ? colors.onPrimary : undefined}
          maxFontSizeMultiplier={1.2}
        >
          {formatDate(day.date, 'day')}
        </Text>
      </View>
    </Column>
  );
}

function HourLines({ startHour, endHour }: HourRange): ReactNode {
  const styles = useStyles();
  return Array.from({ length: endHour - startHour + 1 }, (_value, index) => (
    <Row aria-hidden key={index} style={[styles.hour, { top: index * HOUR_HEIGHT }]}>
      <Text variant="caption" align="center" maxFontSizeMultiplier={1.2} style={styles.hourLabel}>
        {String(startHour + index).padStart(2, '0')}
      </Text>
      <View style={styles.hourLine} />
    </Row>
  ));
}

export function WeekGrid({ days, now, onRefresh }: WeekGridProps): ReactNode {
  const styles = useStyles();
  const { refreshControl } = useScrollProps(onRefresh);
  const bottomInset = useBottomInset();
  const { width: windowWidth } = useWindowDimensions();
  const { startHour, endHour } = getHourRange(days.flatMap(day => day.entries));
  const laneCount = days.reduce((sum, day) => sum + countLanes(day), 0);
  const width = Math.max(windowWidth, GRID_MARGINS + laneCount * sizes.touchTarget);
  const height = (endHour - startHour) * HOUR_HEIGHT;
  const nowOffset = getTimeOffset(now.time, startHour);
  const showsNow = days.some(day => day.date === now.date) && nowOffset >= 0 && nowOffset <= height;

  return (
    <ScrollView horizontal bounces={false} style={styles.grid}>
      <View style={{ width }}>
        <Row paddingY="sm" style={styles.days}>
          {days.map(day => (
            <DayHeading key={day.date} day={day} isToday={day.date === now.date} />
          ))}
        </Row>
        <ScrollView
          refreshControl={refreshControl}
          contentContainerStyle={{
            paddingTop: spacing.sm,
            paddingBottom: bottomInset + spacing.lg,
          }}
        >
          <View>
            <HourLines startHour={startHour} endHour={endHour} />
            <Row style={styles.days}>
              {days.map(day => (
                <View key={day.date} style={{ height, flex: countLanes(day) }}>
                  {day.entries.map(entry => (
                    <MeetingBlock
                      key={`${entry.section.id} ${entry.start}`}
                      entry={entry}
                      startHour={startHour}
                    />
                  ))}
                  {showsNow && (
                    <View style={[styles.nowLine, { top: nowOffset }]}>
                      {day.date === now.date && <View style={styles.nowDot} />}
                    </View>
                  )}
                </View>
              ))}
            </Row>
          </View>
        </ScrollView>
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  days: { marginLeft: HOUR_LABEL_WIDTH, marginRight: spacing.xs },
  dayNumber: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  today: { backgroundColor: colors.primary },
  hour: { position: 'absolute', right: 0, left: 0, height: 20, marginTop: -10 },
  hourLabel: { width: HOUR_LABEL_WIDTH },
  hourLine: { flex: 1, height: 1, backgroundColor: colors.border },
  nowLine: {
    position: 'absolute',
    right: 0,
    left: 0,
    height: 1,
    backgroundColor: brandColors.alert,
    pointerEvents: 'none',
  },
  nowDot: {
    position: 'absolute',
    top: -4,
    left: -4,
    width: 9,
    height: 9,
    borderRadius: radius.pill,
    backgroundColor: brandColors.alert,
  },
}));
