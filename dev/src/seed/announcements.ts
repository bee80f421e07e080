import type { SeedContext } from './seedContext';

export async function seedAnnouncements(context: SeedContext): Promise<void> {
  void context;
}
