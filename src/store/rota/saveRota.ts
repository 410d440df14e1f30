import { selectFixturePlayers } from '@/database/queries/availability';
import { upsertFixtures } from '@/database/queries/fixtures';
import { selectRota, upsertRota } from '@/database/queries/rotas';
import { deleteRotaSegments, upsertRotaSegments } from '@/database/queries/rotaSegments';
import { upsertRotaSettings } from '@/database/queries/rotaSettings';
import type { SqlConnection } from '@/database/SqlConnection';
import { isAwaitingKickOff } from '@/engine/fixtures/fixtureFacts';
import { getRotaSignature } from '@/engine/fixtures/getRotaSignature';
import type { RotaInput } from '@/engine/rota/types';
import { UserError } from '@/types/errors';
import type { Fixture } from '@/types/fixture';
import type { PlannedSegment } from '@/types/rota';
import { createId } from '../core/createId';

export interface GeneratedRota {
  input: Pick<RotaInput, 'settings' | 'seed'>;
  segments: readonly PlannedSegment[];
  /** Milliseconds since the Unix epoch. */
  now: number;
}

export function assertRotaIsEditable(fixture: Fixture): void {
  if (!isAwaitingKickOff(fixture)) throw new UserError('This match has started, so its rota can’t be changed here.');
}

/** Replaces the fixture's pre-match plan and settings, and marks it as planned. */
export async function saveRota(
  connection: SqlConnection,
  fixture: Fixture,
  { input, segments, now }: GeneratedRota,
): Promise<void> {
  assertRotaIsEditable(fixture);
  const fixtureId = fixture.id;
  const version = ((await selectRota(connection, fixtureId))?.version ?? 0) + 1;
  await deleteRotaSegments(connection, fixtureId);
  await upsertRotaSegments(
    connection,
    segments.map((segment) => ({ ...segment, id: createId(), fixtureId, version })),
  );
  await upsertRota(connection, {
    fixtureId,
    version,
    seed: input.seed,
    signature: getRotaSignature(fixture, await selectFixturePlayers(connection, fixture)),
    editedByHand: false,
    plannedAt: new Date(now).toISOString(),
  });
  await upsertRotaSettings(connection, { ...input.settings, fixtureId });
  await upsertFixtures(connection, [{ ...fixture, status: 'planned' }]);
}
