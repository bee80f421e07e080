import type { SeedContext } from './seedContext';

export async function seedAttendance(context: SeedContext): Promise<void> {
  void context;
}
