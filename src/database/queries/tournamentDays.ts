import { tournamentDaySchema, type TournamentDay } from '@/types/fixture';
import type { Table } from '../table';

export const tournamentDaysTable: Table<TournamentDay> = {
  name: 'tournamentDays',
  schema: tournamentDaySchema,
  primaryKey: ['id'],
};
