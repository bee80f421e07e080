import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { abbreviateRoom, type TimetableEntry } from '@core/timetable';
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
import { describeMeetingTime } from '../courses/sectionLabels';
import { getTimeOffset } from './gridMetrics';

const MAX_FONT_SCALE = 1.15;
const NON_TEXT_HEIGHT = 17;
const MAX_TITLE_LINE_COUNT = 4;
const MAX_ROOM_LINE_COUNT = 2;

interface WrappedWordsProps {
  text: string;
  color: string;
  fontFamily: string;
  maxHeight: number;
}

/** A word that is wider than the lane is truncated, where one `Text` would split it across lines. */
function WrappedWords({ text, color, fontFamily, maxHeight }: WrappedWordsProps): ReactNode {
  return (
    <View style={[styles.words, { maxHeight }]}>
      {text.split(/\s+/).map((word, index) => (
        <Text
          key={index}
          variant="tab"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={{ fontFamily, maxWidth: '100%' }}
        >
          {word}
        </Text>
      ))}
    </View>
  );
}

export function MeetingBlock({
  entry,
  startHour,
}: {
  entry: TimetableEntry;
  startHour: number;
}): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { section, laneIndex, laneCount } = entry;
  const room = abbreviateRoom(entry.room);
  const { container, solid, text } = useTheme().hues[useCourseHue(section.courseId)];
  const top = getTimeOffset(entry.start, startHour);
  const height = Math.max(sizes.touchTarget, getTimeOffset(entry.end, startHour) - top);

  const lineHeight = typography.tab.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  const lineCount = Math.floor((height - NON_TEXT_HEIGHT) / lineHeight);
  // One line is reserved for the room.
  const titleLineCount = Math.min(MAX_TITLE_LINE_COUNT, Math.max(1, lineCount - 1));

  return (
    <Touchable
      aria-label={joinDetails(
        section.courseTitle,
        room,
        describeMeetingTime(formatter, entry),
        t('courses.className', { name: section.name }),
      )}
      onPress={() => navigation.navigate('CourseDetail', { sectionId: section.id })}
      style={[
        styles.target,
        { top, height, left: `${(100 * laneIndex) / laneCount}%`, width: `${100 / laneCount}%` },
      ]}
    >
      <View style={[styles.block, { backgroundColor: container }]}>
        <View style={[styles.marker, { backgroundColor: solid }]} />
        <WrappedWords
          text={section.courseTitle}
          color={text}
          fontFamily={fonts.bold}
          maxHeight={titleLineCount * lineHeight}
        />
        <WrappedWords
          text={room}
          color={text}
          fontFamily={fonts.medium}
          maxHeight={Math.min(MAX_ROOM_LINE_COUNT, lineCount - 1) * lineHeight}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', padding: 1 },
  block: {
    flex: 1,
    overflow: 'hidden',
    gap: spacing.xxs,
    paddingTop: 6,
    paddingLeft: 5,
    paddingRight: spacing.xxs,
    borderRadius: spacing.sm,
  },
  marker: { width: 18, height: 3, marginBottom: spacing.xxs, borderRadius: radius.pill },
  words: { flexDirection: 'row', flexWrap: 'wrap', overflow: 'hidden', columnGap: 3 },
});
