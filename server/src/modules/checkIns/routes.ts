import { createMemberRouter } from '../../http/router';

export const checkInRouter = createMemberRouter();
