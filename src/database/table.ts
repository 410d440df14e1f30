import { z } from 'zod';
import type { SqlConnection, SqlValue } from './SqlConnection';

/** A table whose columns are the fields of `schema`. */
export interface Table<Entity> {
  name: string;
  schema: z.ZodType<Entity> & { shape: object };
  primaryKey: readonly string[];
  /** Columns that SQLite stores as 0 or 1. */
  booleanColumns?: readonly string[];
  /** Columns that SQLite stores as JSON text. */
  jsonColumns?: readonly string[];
}

/** The SQL that follows `FROM table`, with its parameters. User text goes in `parameters` only. */
export type SqlClause = readonly [sql: string, ...parameters: SqlValue[]];

function isRow(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function decodeRow<Entity>(table: Table<Entity>, row: unknown): Entity {
  if (!isRow(row)) throw new Error(`Expected a row object from ${table.name}, received ${String(row)}`);
  const fields = { ...row };
  for (const column of table.booleanColumns ?? []) fields[column] = row[column] === 1;
  for (const column of table.jsonColumns ?? []) {
    const text = row[column];
    if (typeof text === 'string') fields[column] = JSON.parse(text);
  }
  const result = table.schema.safeParse(fields);
  if (!result.success) throw new Error(`Invalid row in ${table.name}: ${z.prettifyError(result.error)}`);
  return result.data;
}

export async function selectEntities<Entity>(
  connection: SqlConnection,
  table: Table<Entity>,
  [sql, ...parameters]: SqlClause = [''],
): Promise<Entity[]> {
  const rows = await connection.selectRows(`SELECT ${table.name}.* FROM ${table.name} ${sql}`, parameters);
  return rows.map((row) => decodeRow(table, row));
}

export async function selectEntity<Entity>(
  connection: SqlConnection,
  table: Table<Entity>,
  clause: SqlClause,
): Promise<Entity | null> {
  const entities = await selectEntities(connection, table, clause);
  return entities[0] ?? null;
}

/**
 * Inserts `entities`, or updates those whose primary key exists. They travel as one JSON parameter, so any number of
 * rows costs one native call, and SQLite's `->>` converts booleans and arrays to their stored form.
 */
export async function upsertEntities<Entity>(
  connection: SqlConnection,
  table: Table<Entity>,
  entities: readonly Entity[],
): Promise<void> {
  const columns = Object.keys(table.schema.shape);
  const values = columns.map((column) => `value ->> '${column}'`);
  const updates = columns
    .filter((column) => !table.primaryKey.includes(column))
    .map((column) => `${column} = excluded.${column}`);
  // SQLite needs `WHERE true` to tell the upsert's ON from a join's.
  await connection.run(
    `INSERT INTO ${table.name} (${columns.join()}) SELECT ${values.join()} FROM json_each(?) WHERE true
     ON CONFLICT (${table.primaryKey.join()}) DO UPDATE SET ${updates.join()}`,
    [JSON.stringify(entities)],
  );
}

export async function deleteEntities<Entity>(
  connection: SqlConnection,
  table: Table<Entity>,
  [sql, ...parameters]: SqlClause,
): Promise<void> {
  await connection.run(`DELETE FROM ${table.name} ${sql}`, parameters);
}

/** Runs a whole SELECT statement, such as an aggregate or a join, and checks each row against `schema`. */
export async function selectCheckedRows<Row>(
  connection: SqlConnection,
  schema: z.ZodType<Row>,
  [sql, ...parameters]: SqlClause,
): Promise<Row[]> {
  const rows = await connection.selectRows(sql, parameters);
  return rows.map((row) => schema.parse(row));
}
