import { createRoute } from '@hono/zod-openapi';
import {
  gradebookSchema,
  gradeComponentListSchema,
  gradeComponentsInputSchema,
  gradeEntriesSchema,
  gradePublicationSchema,
  idParamsSchema,
  studentGradesSchema,
  transcriptSchema,
} from '@sivitas/contract';
import { describeJsonBody, describeOkResponse } from '../../http/openapi';
import { createMemberRouter } from '../../http/router';
import { saveGradeEntries } from './entryService';
import { editGradeComponents, getGradebook, publishGrades } from './gradebookService';
import { getOwnGrades, getOwnTranscript } from './studentService';

export const gradeRouter = createMemberRouter();

gradeRouter.openapi(
  createRoute({
    method: 'get',
    path: '/sections/{id}/grades',
    summary: "Get a section's components and the scores of every enrolled student",
    request: { params: idParamsSchema },
    responses: describeOkResponse(gradebookSchema),
  }),
  async c => c.json(await getGradebook(c.var.context, c.req.valid('param').id), 200),
);

gradeRouter.openapi(
  createRoute({
    method: 'put',
    path: '/sections/{id}/grade-components',
    summary: "Replace a section's grade components",
    request: { params: idParamsSchema, body: describeJsonBody(gradeComponentsInputSchema) },
    responses: describeOkResponse(gradeComponentListSchema),
  }),
  async c => {
    const { id } = c.req.valid('param');
    const items = await editGradeComponents(c.var.context, id, c.req.valid('json'));
    return c.json({ items, nextCursor: null }, 200);
  },
);

gradeRouter.openapi(
  createRoute({
    method: 'put',
    path: '/grades',
    summary: 'Set or clear scores, leaving all others unchanged',
    request: { body: describeJsonBody(gradeEntriesSchema) },
    responses: describeOkResponse(gradeEntriesSchema),
  }),
  async c => {
    const { entries } = c.req.valid('json');
    await saveGradeEntries(c.var.context, entries);
    return c.json({ entries }, 200);
  },
);

gradeRouter.openapi(
  createRoute({
    method: 'post',
    path: '/sections/{id}/grades/publish',
    summary: "Publish a section's grades and notify its students",
    request: { params: idParamsSchema },
    responses: describeOkResponse(gradePublicationSchema),
  }),
  async c => c.json(await publishGrades(c.var.context, c.req.valid('param').id), 200),
);

gradeRouter.openapi(
  createRoute({
    method: 'get',
    path: '/sections/{id}/grades/me',
    summary: "Get the caller's grades in a section",
    request: { params: idParamsSchema },
    responses: describeOkResponse(studentGradesSchema),
  }),
  async c => c.json(await getOwnGrades(c.var.context, c.req.valid('param').id), 200),
);

gradeRouter.openapi(
  createRoute({
    method: 'get',
    path: '/me/transcript',
    summary: "Get the caller's published grades by term, with IPS and IPK",
    responses: describeOkResponse(transcriptSchema),
  }),
  async c => c.json(await getOwnTranscript(c.var.context), 200),
);
