import type { SeedContext } from './seedContext';

export async function seedCoursework(context: SeedContext): Promise<void> {
  void context;
}
