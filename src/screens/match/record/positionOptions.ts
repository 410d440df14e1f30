import type { Option } from '@/components/ui';
import { getFormation, hasKeeperSlot } from '@/engine/formations';
import type { Fixture } from '@/types/fixture';
import { POSITIONS, type Position } from '@/types/player';
import { POSITION_LABELS } from '@/utils/labels';

export function listPositionOptions(fixture: Fixture): Option<Position | null>[] {
  const hasKeeper = hasKeeperSlot(getFormation(fixture.formationId));
  return POSITIONS.filter((position) => hasKeeper || position !== 'GK').map((position) => ({
    value: position,
    label: POSITION_LABELS[position],
  }));
}
