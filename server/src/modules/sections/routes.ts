import { createMemberRouter } from '../../http/router';

export const sectionRouter = createMemberRouter();
