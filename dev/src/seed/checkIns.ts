import type { SeedContext } from './seedContext';

export async function seedCheckIns(context: SeedContext): Promise<void> {
  void context;
}
