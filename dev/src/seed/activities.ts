import type { SeedContext } from './seedContext';

export async function seedActivities(context: SeedContext): Promise<void> {
  void context;
}
