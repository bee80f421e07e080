import { createMemberRouter } from '../../http/router';

export const announcementRouter = createMemberRouter();
