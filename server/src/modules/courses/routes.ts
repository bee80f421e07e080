import { createRoute } from '@hono/zod-openapi';
import {
  courseInputSchema,
  courseListQuerySchema,
  courseSchema,
  courseSectionSchema,
  courseUpdateSchema,
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
} from '@sivitas/contract';
import {
  describeCreatedResponse,
  describeEmptyResponse,
  describeJsonBody,
  describeOkResponse,
} from '../../http/openapi';
import { createMemberRouter } from '../../http/router';
import {
  createCourse,
  editCourse,
  getCourse,
  listCourses,
  listCourseSections,
  removeCourse,
} from './service';

export const courseRouter = createMemberRouter();

courseRouter.openapi(
  createRoute({
    method: 'get',
    path: '/courses',
    summary: 'List courses by title, or search their title, code and unit',
    request: { query: courseListQuerySchema },
    responses: describeOkResponse(createPageSchema(courseSchema)),
  }),
  async c => c.json(await listCourses(c.var.context, c.req.valid('query')), 200),
);

courseRouter.openapi(
  createRoute({
    method: 'post',
    path: '/courses',
    summary: 'Create a course',
    request: { body: describeJsonBody(courseInputSchema) },
    responses: describeCreatedResponse(courseSchema),
  }),
  async c => c.json(await createCourse(c.var.context, c.req.valid('json')), 201),
);

courseRouter.openapi(
  createRoute({
    method: 'get',
    path: '/courses/{id}',
    summary: 'Get a course',
    request: { params: idParamsSchema },
    responses: describeOkResponse(courseSchema),
  }),
  async c => c.json(await getCourse(c.var.context, c.req.valid('param').id), 200),
);

courseRouter.openapi(
  createRoute({
    method: 'patch',
    path: '/courses/{id}',
    summary: 'Edit a course',
    request: { params: idParamsSchema, body: describeJsonBody(courseUpdateSchema) },
    responses: describeOkResponse(courseSchema),
  }),
  async c =>
    c.json(await editCourse(c.var.context, c.req.valid('param').id, c.req.valid('json')), 200),
);

courseRouter.openapi(
  createRoute({
    method: 'delete',
    path: '/courses/{id}',
    summary: 'Delete a course that has no sections',
    request: { params: idParamsSchema },
    responses: describeEmptyResponse(),
  }),
  async c => {
    await removeCourse(c.var.context, c.req.valid('param').id);
    return c.body(null, 204);
  },
);

courseRouter.openapi(
  createRoute({
    method: 'get',
    path: '/courses/{id}/sections',
    summary: "List a course's sections, latest term first",
    request: { params: idParamsSchema, query: pageQuerySchema },
    responses: describeOkResponse(createPageSchema(courseSectionSchema)),
  }),
  async c =>
    c.json(
      await listCourseSections(c.var.context, c.req.valid('param').id, c.req.valid('query')),
      200,
    ),
);
