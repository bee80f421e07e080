import { createMemberRouter } from '../../http/router';

export const materialRouter = createMemberRouter();
