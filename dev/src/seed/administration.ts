import type { SeedContext } from './seedContext';

export async function seedAdministration(context: SeedContext): Promise<void> {
  void context;
}
