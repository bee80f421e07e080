import type { SeedContext } from './seedContext';

export async function seedGroups(context: SeedContext): Promise<void> {
  void context;
}
