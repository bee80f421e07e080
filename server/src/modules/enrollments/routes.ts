import { createMemberRouter } from '../../http/router';

export const enrollmentRouter = createMemberRouter();
