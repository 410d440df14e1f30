import { FIXTURE_TABLES_SQL } from './fixtures';
import { LIVE_LOG_TABLE_SQL } from './liveLog';
import { RECORD_TABLES_SQL } from './records';
import { ROTA_TABLES_SQL } from './rotas';
import { TEAM_TABLES_SQL } from './teams';

export const INITIAL_MIGRATION = [
  TEAM_TABLES_SQL,
  FIXTURE_TABLES_SQL,
  ROTA_TABLES_SQL,
  RECORD_TABLES_SQL,
  LIVE_LOG_TABLE_SQL,
].join('\n');
