import { createMemberRouter } from '../../http/router';

export const profileRouter = createMemberRouter();
