import { createMemberRouter } from '../../http/router';

export const assignmentRouter = createMemberRouter();
