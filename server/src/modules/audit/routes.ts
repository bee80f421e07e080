import { createMemberRouter } from '../../http/router';

export const auditRouter = createMemberRouter();
