import type { Member, ProfileUpdate } from '@sivitas/contract';
import type { MemberContext } from '../../context';
import { getOwnMember } from '../members/service';
import { updateProfile } from './repository';

export async function editProfile(context: MemberContext, update: ProfileUpdate): Promise<Member> {
  await updateProfile(context, update);
  return getOwnMember(context);
}
