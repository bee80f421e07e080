import { createMemberRouter } from '../../http/router';

export const adminRouter = createMemberRouter();
