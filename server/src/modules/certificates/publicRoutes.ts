import { createPublicRouter } from '../../http/router';

export const certificatePageRouter = createPublicRouter();
