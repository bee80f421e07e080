import { createMemberRouter } from '../../http/router';

export const importRouter = createMemberRouter();
