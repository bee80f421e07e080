import { setupStepSchema, type AdminOverview, type SetupStep } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@hooks/auth/useSession';
import { useAppNavigation } from '@hooks/useAppNavigation';
import {
  Badge,
  Column,
  Hero,
  IconTile,
  ListRow,
  ProgressBar,
  RowCard,
  Text,
  Tile,
} from '@presentation/components';
import { brandColors, radius, useTheme } from '@presentation/theme';

const STEPS = setupStepSchema.options;

interface StepRowProps {
  step: SetupStep;
  isComplete: boolean;
  isNext: boolean;
  onPress(): void;
}

function StepRow({ step, isComplete, isNext, onPress }: StepRowProps): ReactNode {
  const { t } = useTranslation();
  const { hues } = useTheme();
  const title = t(`admin.setup.steps.${step}.title`);
  if (isComplete) {
    return (
      <ListRow
        leading={<IconTile icon="check" hue="green" />}
        title={title}
        trailing={<Badge hue="green" label={t('admin.setup.done')} />}
        onPress={onPress}
      />
    );
  }
  const hue = isNext ? 'indigo' : 'gray';
  return (
    <ListRow
      leading={
        <Tile hue={hue}>
          <Text variant="bodyStrong" color={hues[hue].text} maxFontSizeMultiplier={1.3}>
            {STEPS.indexOf(step) + 1}
          </Text>
        </Tile>
      }
      title={title}
      subtitle={t(`admin.setup.steps.${step}.description`)}
      trailing={isNext ? <Badge hue="indigo" label={t('admin.setup.next')} /> : undefined}
      onPress={onPress}
    />
  );
}

export function SetupChecklist({
  isCompleteBySetupStep,
}: Pick<AdminOverview, 'isCompleteBySetupStep'>): ReactNode {
  const { t } = useTranslation();
  const { institution } = useSession();
  const navigation = useAppNavigation();
  const completedCount = STEPS.filter(step => isCompleteBySetupStep[step]).length;
  const nextStep = STEPS.find(step => !isCompleteBySetupStep[step]);
  const onPressByStep: Record<SetupStep, () => void> = {
    term: () =>
      isCompleteBySetupStep.term
        ? navigation.navigate('Terms')
        : navigation.navigate('TermForm', {}),
    members: () => navigation.navigate('Members'),
    course: () => navigation.navigate('CourseForm', {}),
    section: () => navigation.navigate('SectionForm', {}),
    enrollment: () => navigation.navigate('Enrollments'),
  };

  return (
    <>
      <Hero gap="md" padding="lg" style={{ borderRadius: radius.hero }}>
        <Column gap="xxs">
          <Text variant="secondary" color={brandColors.onHeroSecondary}>
            {institution.name}
          </Text>
          <Text role="heading" variant="title" color={brandColors.onHero}>
            {t('admin.setup.title')}
          </Text>
        </Column>
        <Column gap="sm">
          <ProgressBar hue="onHero" fraction={completedCount / STEPS.length} />
          <Text variant="label" color={brandColors.onHeroSecondary}>
            {t('admin.setup.progress', { completedCount, stepCount: STEPS.length })}
          </Text>
        </Column>
      </Hero>
      <RowCard>
        {STEPS.map(step => (
          <StepRow
            key={step}
            step={step}
            isComplete={isCompleteBySetupStep[step]}
            isNext={step === nextStep}
            onPress={onPressByStep[step]}
          />
        ))}
      </RowCard>
    </>
  );
}
