import type { SeedContext } from './seedContext';

export async function seedGrades(context: SeedContext): Promise<void> {
  void context;
}
