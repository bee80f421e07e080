import { createMemberRouter } from '../../http/router';

export const gradeRouter = createMemberRouter();
