import { getLetterGrade, gradeScale, LETTER_GRADES } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Row, Text } from '@presentation/components';
import { spacing, useTheme } from '@presentation/theme';
import { hueByLetterGrade } from './GradeBadges';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 64;

/** A bar chart of the number of students with each letter grade. */
export function LetterDistribution({ finalScores }: { finalScores: number[] }): ReactNode {
  const { t } = useTranslation();
  const { colors, hues } = useTheme();
  const letterGrades = finalScores.map(getLetterGrade);
  const bars = LETTER_GRADES.map(letter => ({
    letter,
    count: letterGrades.filter(letterGrade => letterGrade === letter).length,
  }));
  const maxCount = Math.max(1, ...bars.map(({ count }) => count));

  return (
    <Row gap="sm" align="flex-end">
      {bars.map(({ letter, count }) => (
        <Column
          key={letter}
          accessible
          role="img"
          aria-label={t('grades.preview.letterCount', { letter, count })}
          fill
          align="center"
        >
          <Text variant="label" maxFontSizeMultiplier={1.3}>
            {count}
          </Text>
          <View
            style={[
              styles.bar,
              {
                height: Math.max(MIN_BAR_HEIGHT, (count / maxCount) * MAX_BAR_HEIGHT),
                backgroundColor: count > 0 ? hues[hueByLetterGrade[letter]].solid : colors.muted,
              },
            ]}
          />
          <Text variant="labelStrong" maxFontSizeMultiplier={1.3}>
            {letter}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={1}>
            {letter === 'E'
              ? `<${gradeScale.D.minimumScore}`
              : `${gradeScale[letter].minimumScore}+`}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', marginVertical: spacing.xs, borderRadius: spacing.sm },
});
