import type { CampusTime } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { getHourRange, type TimetableDay } from '@core/timetable';
import { useFormatter } from '@hooks/useFormatter';
import { Column, Row, Text, useBottomInset, useScrollProps } from '@presentation/components';
import { brandColors, createThemedStyles, radius, spacing, useTheme } from '@presentation/theme';
import { calculateLaneWidth, getTimeOffset, HOUR_HEIGHT, HOUR_LABEL_WIDTH } from './gridMetrics';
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

interface DayColumnProps {
  day: TimetableDay;
  startHour: number;
  height: number;
  /** The offset of the current time, if the day is today and the grid includes that time. */
  nowOffset: number | undefined;
}

function DayColumn({ day, startHour, height, nowOffset }: DayColumnProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={{ height, flex: countLanes(day) }}>
      {day.entries.map(entry => (
        <MeetingBlock
          key={`${entry.section.id} ${entry.start}`}
          entry={entry}
          startHour={startHour}
        />
      ))}
      {nowOffset !== undefined && (
        <View style={[styles.todayLine, { top: nowOffset }]}>
          <View style={styles.nowDot} />
        </View>
      )}
    </View>
  );
}

/** Follows `scrollX`, so that the hours stay visible while the days scroll sideways. */
function HourLabels({
  hours,
  scrollX,
}: {
  hours: number[];
  scrollX: SharedValue<number>;
}): ReactNode {
  const styles = useStyles();
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));
  return (
    <Animated.View aria-hidden style={[styles.hourLabels, offsetStyle]}>
      {hours.map((hour, index) => (
        <Text
          key={hour}
          variant="caption"
          align="center"
          maxFontSizeMultiplier={1.2}
          style={[styles.hourLabel, { top: index * HOUR_HEIGHT }]}
        >
          {String(hour).padStart(2, '0')}
        </Text>
      ))}
    </Animated.View>
  );
}

export function WeekGrid({ days, now, onRefresh }: WeekGridProps): ReactNode {
  const styles = useStyles();
  const { refreshControl } = useScrollProps(onRefresh);
  const bottomInset = useBottomInset();
  const { width: windowWidth } = useWindowDimensions();
  const scrollX = useSharedValue(0);
  const recordScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollX.set(contentOffset.x),
  );
  const { startHour, endHour } = getHourRange(days.flatMap(day => day.entries));
  const hours = Array.from(
    { length: endHour - startHour + 1 },
    (_value, index) => startHour + index,
  );
  const laneCount = days.reduce((sum, day) => sum + countLanes(day), 0);
  const width =
    GRID_MARGINS + laneCount * calculateLaneWidth(windowWidth - GRID_MARGINS, laneCount);
  const height = (endHour - startHour) * HOUR_HEIGHT;
  const nowOffset = getTimeOffset(now.time, startHour);
  const showsNow = days.some(day => day.date === now.date) && nowOffset >= 0 && nowOffset <= height;

  return (
    <Animated.ScrollView horizontal bounces={false} style={styles.grid} onScroll={recordScroll}>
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
            {hours.map((hour, index) => (
              <View key={hour} style={[styles.line, { top: index * HOUR_HEIGHT }]} />
            ))}
            {showsNow && <View style={[styles.line, styles.nowLine, { top: nowOffset }]} />}
            <Row style={styles.days}>
              {days.map(day => (
                <DayColumn
                  key={day.date}
                  day={day}
                  startHour={startHour}
                  height={height}
                  nowOffset={showsNow && day.date === now.date ? nowOffset : undefined}
                />
              ))}
            </Row>
            <HourLabels hours={hours} scrollX={scrollX} />
          </View>
        </ScrollView>
      </View>
    </Animated.ScrollView>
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
  hourLabels: {
    position: 'absolute',
    top: -spacing.sm,
    bottom: -spacing.sm,
    // It leaves room for the dot of Monday's current time.
    width: HOUR_LABEL_WIDTH - spacing.xs,
    backgroundColor: colors.surface,
  },
  hourLabel: { position: 'absolute', right: 0, left: spacing.xs },
  line: {
    position: 'absolute',
    right: 0,
    left: HOUR_LABEL_WIDTH,
    height: 1,
    backgroundColor: colors.border,
  },
  nowLine: { opacity: 0.4, backgroundColor: brandColors.alert },
  todayLine: {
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
