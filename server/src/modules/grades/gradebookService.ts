import { randomUUID } from 'node:crypto';
import {
  areWeightsComplete,
  calculateWeightTotal,
  countBlankScores,
  type Gradebook,
  type GradeComponent,
  type GradeComponentsInput,
  type GradePublication,
} from '@sivitas/contract';
import { runInTransaction, type MemberContext } from '../../context';
import { AppError, requireFound } from '../../errors';
import { recordAudit } from '../audit/recording';
import { notifyMembers } from '../notifications/service';
import { assertCanManageSection } from '../sections/access';
import { lockSectionRow } from '../sections/writeRepository';
import {
  countComponentScores,
  findGradebook,
  replaceComponents,
  updatePublishedAt,
} from './gradebookRepository';

export async function getGradebook(context: MemberContext, sectionId: string): Promise<Gradebook> {
  await assertCanManageSection(context, sectionId);
  return requireFound(await findGradebook(context, sectionId), `section ${sectionId}`);
}

/** Calls `work` in a transaction during which no other request can change the gradebook. */
function runWithLockedGradebook<Result>(
  context: MemberContext,
  sectionId: string,
  work: (transaction: MemberContext, gradebook: Gradebook) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(context, async transaction => {
    await lockSectionRow(transaction, sectionId);
    return work(transaction, await getGradebook(transaction, sectionId));
  });
}

function assertWeightsComplete(components: GradeComponent[]): void {
  if (areWeightsComplete(components)) return;
  const weightTotal = calculateWeightTotal(components);
  throw new AppError('weights_invalid', `weights must total 100%, not ${weightTotal}%`, {
    weightTotal,
  });
}

async function assertComponentsUnscored(
  transaction: MemberContext,
  components: GradeComponent[],
): Promise<void> {
  const componentIds = components.map(({ id }) => id);
  const scoreCount = await countComponentScores(transaction, componentIds);
  if (scoreCount > 0) {
    throw new AppError('component_has_scores', `the omitted components have ${scoreCount} scores`);
  }
}

function findComponent(components: GradeComponent[], id: string): GradeComponent | undefined {
  return components.find(component => component.id === id);
}

export function editGradeComponents(
  context: MemberContext,
  sectionId: string,
  input: GradeComponentsInput,
): Promise<GradeComponent[]> {
  return runWithLockedGradebook(context, sectionId, async (transaction, gradebook) => {
    const before = gradebook.components;
    const after = input.components.map(({ id, ...fields }) => ({
      id: id ? requireFound(findComponent(before, id), `grade component ${id}`).id : randomUUID(),
      sectionId,
      ...fields,
    }));
    const removed = before.filter(({ id }) => !findComponent(after, id));
    await assertComponentsUnscored(transaction, removed);

    if (gradebook.gradesPublished) {
      assertWeightsComplete(after);
      await recordAudit(
        transaction,
        [...after, ...removed].map(({ id, name }) => ({
          entityType: 'grade',
          entityId: id,
          entityLabel: `${name} · ${gradebook.courseTitle} ${gradebook.sectionName}`,
          before: findComponent(before, id),
          after: findComponent(after, id),
        })),
      );
    }
    await replaceComponents(transaction, sectionId, after);
    return after;
  });
}

/** Publishing again changes nothing and notifies nobody. */
export function publishGrades(
  context: MemberContext,
  sectionId: string,
): Promise<GradePublication> {
  return runWithLockedGradebook(context, sectionId, async (transaction, gradebook) => {
    const { courseTitle, sectionName, components, students } = gradebook;
    if (!gradebook.gradesPublished) {
      assertWeightsComplete(components);
      await updatePublishedAt(transaction, sectionId);
      await recordAudit(transaction, [
        {
          entityType: 'section',
          entityId: sectionId,
          entityLabel: `${courseTitle} ${sectionName}`,
          before: { gradesPublished: false },
          after: { gradesPublished: true },
        },
      ]);
      const studentIds = students.map(({ id }) => id);
      await notifyMembers(transaction, studentIds, {
        type: 'grades_published',
        sectionId,
        courseTitle,
      });
    }
    return {
      gradesPublished: true,
      publishedAt: gradebook.publishedAt ?? context.now.toISOString(),
      blankScoreCount: countBlankScores(gradebook),
    };
  });
}
