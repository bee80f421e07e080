import { createMemberRouter } from '../../http/router';

export const certificateRouter = createMemberRouter();
