import { createMemberRouter } from '../../http/router';

export const discussionRouter = createMemberRouter();
