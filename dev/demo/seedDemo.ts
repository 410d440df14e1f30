import { prepareDatabase } from '@/database/Database';
import { selectTeams } from '@/database/queries/teams';
import type { SqlConnection } from '@/database/SqlConnection';
import { seedDatabase } from '../../test/builders/seed';
import { buildDemoSeed } from './buildDemoSeed';
import { OVERFULL_DEMO } from './overfullDemo';
import { SEASON_DEMO } from './seasonDemo';

const DEMOS = { season: SEASON_DEMO, overfull: OVERFULL_DEMO };

/** Fills a database that has no team. Changes to a demo therefore last until its teams are deleted. */
export async function seedDemo(connection: SqlConnection, demoName: keyof typeof DEMOS, now: number): Promise<void> {
  const database = await prepareDatabase(connection);
  const teams = await database.read(selectTeams);
  if (teams.length > 0) return;
  await seedDatabase({ openConnection: async () => connection }, buildDemoSeed(DEMOS[demoName], now));
}
