import { createMemberRouter } from '../../http/router';

export const homeRouter = createMemberRouter();
