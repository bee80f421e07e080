import { createMemberRouter } from '../../http/router';

export const attendanceRouter = createMemberRouter();
