import { getLetterGrade, type GradebookStudent, type GradeComponent } from '@sivitas/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { getSavedScore } from '@core/gradebook';
import { calculateEditedFinalScore, getScoreDraftKey, parseScoreDraft } from '@core/scoreDrafts';
import { useAppSelector } from '@hooks/useAppStore';
import { useDraft } from '@hooks/useDraft';
import { useFormatter } from '@hooks/useFormatter';
import { Column, Input, Row, Text } from '@presentation/components';
import {
  createThemedStyles,
  fonts,
  sizes,
  spacing,
  typography,
  useTheme,
} from '@presentation/theme';
import { describeFieldIssue } from '@shared/failureMessages';
import { joinDetails } from '@shared/formatter';
import { selectDrafts } from '@store/selectors';
import type { ScoreFocus } from './useScoreFocus';

interface ScoreRowProps {
  student: GradebookStudent;
  component: GradeComponent;
  /** Every component of the section, for the final score. */
  components: GradeComponent[];
  focus: ScoreFocus;
}

/** Subscribes to its own student's drafts only, so that a keystroke re-renders no other row. */
export const ScoreRow = memo(function ScoreRow({
  student,
  component,
  components,
  focus,
}: ScoreRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, hues } = useTheme();
  const { formatNumber } = useFormatter();
  const [text, setText] = useDraft(getScoreDraftKey(student.id, component.id));
  const finalScore = useAppSelector(state =>
    calculateEditedFinalScore(student, components, selectDrafts(state)),
  );
  const draft = text === undefined ? undefined : parseScoreDraft(student, component, text);
  const savedScore = getSavedScore(student, component);

  return (
    <Row gap="md" paddingX="lg" style={styles.row}>
      <Column fill>
        <Text variant="bodyStrong" numberOfLines={2}>
          {student.fullName}
        </Text>
        {draft?.issue ? (
          <Text role="alert" variant="secondary" color={colors.danger}>
            {describeFieldIssue(t, draft.issue)}
          </Text>
        ) : (
          <Text variant="secondary">
            {joinDetails(
              student.memberNumber,
              finalScore !== null &&
                t('grades.editor.finalGrade', { finalScore, letter: getLetterGrade(finalScore) }),
            )}
          </Text>
        )}
      </Column>
      <Column align="center">
        <Input
          // A recycled row gets a new input, or the focus and the next keystroke would pass to
          // another student.
          key={student.id}
          ref={input => focus.registerInput(student.id, input)}
          label={t('grades.editor.scoreLabel', {
            component: component.name,
            name: student.fullName,
          })}
          value={text ?? (savedScore === null ? '' : formatNumber(savedScore))}
          onChangeText={setText}
          onFocus={() => focus.recordFocus(student.id)}
          onSubmitEditing={() => focus.moveFocus(1)}
          placeholder="–"
          keyboardType="decimal-pad"
          // On iOS this would add a system toolbar that repeats the footer's Next button.
          returnKeyType={Platform.OS === 'ios' ? undefined : 'next'}
          submitBehavior="submit"
          selectTextOnFocus
          maxLength={6}
          isInvalid={draft?.issue !== undefined}
          boxStyle={styles.box}
          style={styles.score}
          maxFontSizeMultiplier={1.3}
        />
        {draft?.isUnsaved && (
          <Text
            variant="tab"
            color={hues.amber.text}
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.unsavedLabel}
          >
            {t('grades.editor.unsaved')}
          </Text>
        )}
      </Column>
    </Row>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingVertical: 10 },
  box: { width: 100, minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
  score: { fontFamily: fonts.bold, fontSize: typography.heading.fontSize, textAlign: 'center' },
  // It sits on the box's border, so that the row keeps its height while a score is typed.
  unsavedLabel: {
    position: 'absolute',
    top: -spacing.sm,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
