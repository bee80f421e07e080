import { createMemberRouter } from '../../http/router';

export const courseRouter = createMemberRouter();
