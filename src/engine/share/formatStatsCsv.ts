import Papa from 'papaparse';
import { STAT_COLUMNS, type PlayerStats } from '../stats/playerStats';

/** Excel reads a CSV file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern misses a cell that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

export function formatStatsCsv(
  rows: readonly PlayerStats[],
  { includesResults }: { includesResults: boolean },
): string {
  const columns = STAT_COLUMNS.filter((column) => includesResults || !column.revealsResults);
  const table = {
    fields: ['Player', 'Shirt number', ...columns.map((column) => column.label)],
    data: rows.map((row) => [row.player.name, row.player.number, ...columns.map((column) => row[column.figure])]),
  };
  return BYTE_ORDER_MARK + Papa.unparse(table, { escapeFormulae: FORMULA_PATTERN });
}
