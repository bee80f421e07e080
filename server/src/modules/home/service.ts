import type { Home } from '@sivitas/contract';
import type { MemberContext } from '../../context';
import { listRecentUnreadAnnouncements } from '../announcements/service';
import { selectHome } from './repository';

const ANNOUNCEMENT_COUNT = 3;

export async function getHome(context: MemberContext): Promise<Home> {
  return {
    ...(await selectHome(context)),
    unreadAnnouncements: await listRecentUnreadAnnouncements(context, ANNOUNCEMENT_COUNT),
  };
}
