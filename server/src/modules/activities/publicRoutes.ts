import { createPublicRouter } from '../../http/router';

export const activityPageRouter = createPublicRouter();
