import type { SeedContext } from './seedContext';

export async function seedDiscussions(context: SeedContext): Promise<void> {
  void context;
}
