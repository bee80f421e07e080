import { createMemberRouter } from '../../http/router';

export const activityRouter = createMemberRouter();
