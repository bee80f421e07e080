import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TimetableEntry } from '@core/timetable';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useFormatter } from '@hooks/useFormatter';
import { Text, Touchable } from '@presentation/components';
import {
  fonts,
  radius,
  sizes,
  spacing,
  typography,
  useCourseHue,
  useTheme,
} from '@presentation/theme';
import { joinDetails } from '@shared/formatter';
import { describeMeetingTime, getSectionTitle } from '../courses/sectionLabels';
import { getTimeOffset } from './gridMetrics';

const MAX_FONT_SCALE = 1.15;
const LINE_HEIGHT = typography.tab.lineHeight * MAX_FONT_SCALE;
const MARKER_AREA_HEIGHT = 14;

export function MeetingBlock({
  entry,
  startHour,
}: {
  entry: TimetableEntry;
  startHour: number;
}): ReactNode {
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { section, room, laneIndex, laneCount } = entry;
  const { container, solid, text } = useTheme().hues[useCourseHue(section.courseId)];
  const top = getTimeOffset(entry.start, startHour);
  const height = Math.max(sizes.touchTarget, getTimeOffset(entry.end, startHour) - top);

  // A lane is narrower than some words. One word per line truncates those instead of splitting them.
  const lineCount = Math.floor((height - MARKER_AREA_HEIGHT) / LINE_HEIGHT);
  const titleWords = section.courseTitle.split(/\s+/).slice(0, Math.max(1, lineCount - 1));
  const textProps = { variant: 'tab', color: text, maxFontSizeMultiplier: MAX_FONT_SCALE } as const;

  return (
    <Touchable
      aria-label={joinDetails(
        getSectionTitle(section),
        describeMeetingTime(formatter, entry),
        room,
      )}
      onPress={() => navigation.navigate('CourseDetail', { sectionId: section.id })}
      style={[
        styles.target,
        { top, height, left: `${(100 * laneIndex) / laneCount}%`, width: `${100 / laneCount}%` },
      ]}
    >
      <View style={[styles.block, { backgroundColor: container }]}>
        <View style={[styles.marker, { backgroundColor: solid }]} />
        {titleWords.map((word, index) => (
          <Text key={index} {...textProps} numberOfLines={1} style={styles.title}>
            {word}
          </Text>
        ))}
        <Text
          {...textProps}
          numberOfLines={Math.max(1, lineCount - titleWords.length)}
          style={styles.room}
        >
          {room}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', padding: 1 },
  block: {
    flex: 1,
    overflow: 'hidden',
    paddingTop: 6,
    paddingLeft: 5,
    paddingRight: spacing.xxs,
    borderRadius: spacing.sm,
  },
  marker: { width: 18, height: 3, marginBottom: spacing.xs, borderRadius: radius.pill },
  title: { flexShrink: 0, fontFamily: fonts.bold },
  room: { marginTop: spacing.xxs, fontFamily: fonts.medium },
});
