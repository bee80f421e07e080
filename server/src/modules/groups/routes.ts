import { createMemberRouter } from '../../http/router';

export const groupRouter = createMemberRouter();
