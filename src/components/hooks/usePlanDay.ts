import type { RotaOptions } from '@/engine/rota/types';
import { useAppStore } from '@/store/core/hooks';
import { tournamentStore } from '@/store/tournament/tournamentStore';
import { formatList } from '@/utils/labels';
import { useRequestConfirmation } from '../ui';

/** Returns a function that plans a day's remaining games. It asks before it replaces a rota edited by hand. */
export function usePlanDay(): (tournamentDayId: string, settings?: RotaOptions) => Promise<void> {
  const listHandEditedGames = useAppStore(tournamentStore, (state) => state.listHandEditedGames);
  const planDay = useAppStore(tournamentStore, (state) => state.planDay);
  const requestConfirmation = useRequestConfirmation();

  return async function confirmAndPlanDay(tournamentDayId, settings) {
    const opponents = (await listHandEditedGames(tournamentDayId)).map((game) => game.opponent);
    const isReplacingHandEdits =
      opponents.length > 0 &&
      (await requestConfirmation({
        title: 'Replace your own changes?',
        message: `You edited the rota against ${formatList(opponents)} by hand. If you keep your changes, the other games are planned around them.`,
        confirmLabel: 'Replace',
        cancelLabel: 'Keep my changes',
      }));
    await planDay(tournamentDayId, { settings, isReplacingHandEdits });
  };
}
