import type { CampusTime, Home } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listUpcomingClasses, type ScheduledClass } from '@core/home';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useFormatter } from '@hooks/useFormatter';
import { Column, Row, Text, TitledBlock, Touchable } from '@presentation/components';
import { radius, useCourseHue, useTheme } from '@presentation/theme';
import { getClassTitle } from './classTitle';
import { CampusHero, ClassHero } from './HomeHeroes';

function ClassRow({ section, start, end, room }: ScheduledClass): ReactNode {
  const { formatTime } = useFormatter();
  const navigation = useAppNavigation();
  const { container, solid, text } = useTheme().hues[useCourseHue(section.courseId)];
  return (
    <Touchable onPress={() => navigation.navigate('CourseDetail', { sectionId: section.id })}>
      <Row gap="sm">
        <Column style={styles.times}>
          <Text variant="bodyStrong">{formatTime(start)}</Text>
          <Text variant="secondary">{formatTime(end)}</Text>
        </Column>
        <Row
          fill
          gap="md"
          padding="md"
          style={{ borderRadius: radius.button, backgroundColor: container }}
        >
          <View style={[styles.accent, { backgroundColor: solid }]} />
          <Column fill>
            <Text variant="bodyStrong" color={text} numberOfLines={2}>
              {getClassTitle(section)}
            </Text>
            {room ? (
              <Text variant="secondary" color={text} numberOfLines={1}>
                {room}
              </Text>
            ) : null}
          </Column>
        </Row>
      </Row>
    </Touchable>
  );
}

export function HomeSchedule({
  home,
  campusTime,
}: {
  home: Home;
  campusTime: CampusTime;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [nextClass, ...laterClasses] = listUpcomingClasses(home, campusTime);
  if (!nextClass) return <CampusHero activeTerm={home.activeTerm} />;

  return (
    <>
      <ClassHero scheduledClass={nextClass} campusTime={campusTime} />
      {laterClasses.length > 0 && (
        <TitledBlock
          title={t(nextClass.date === campusTime.date ? 'home.laterToday' : 'home.laterThatDay')}
          action={{ label: t('home.timetable'), onPress: () => navigation.navigate('Timetable') }}
        >
          {laterClasses.map(scheduledClass => (
            <ClassRow key={scheduledClass.section.id + scheduledClass.start} {...scheduledClass} />
          ))}
        </TitledBlock>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  times: { minWidth: 48 },
  accent: { alignSelf: 'stretch', width: 4, borderRadius: radius.pill },
});
