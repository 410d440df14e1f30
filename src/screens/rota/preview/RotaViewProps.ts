import type { RotaSummary } from '@/engine/rota/summary';
import type { GetPlayerName } from '@/engine/rota/types';
import type { RotaPlan } from '@/store/rota/loadRotaPlan';
import type { Cell, SwapActions } from './useSwapActions';

/** What each view of the preview receives. */
export interface RotaViewProps {
  plan: RotaPlan;
  summary: RotaSummary;
  getName: GetPlayerName;
  selectedCell: Cell | null;
  /** Null for a rota that is read-only. */
  actions: SwapActions | null;
}
