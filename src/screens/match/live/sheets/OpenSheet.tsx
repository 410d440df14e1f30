import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { findSlotToFill } from '@/engine/match/lineup';
import type { MatchProps, MatchSheet } from '../useMatchControls';
import { ArrivalSheet, InjurySheet, ReplacementSheet } from './AvailabilitySheets';
import { ClockSheet, EndHalfSheet } from './ClockSheets';
import { AssistSheet, CardSheet, GoalSheet, PenaltySheet } from './EventSheets';
import { EmptySlotSheet, PowerPlaySheet, SwapSheet } from './LineupSheets';
import { EventsSheet, MenuSheet } from './MenuSheets';
import { ChangeSheet, ForecastSheet } from './PlanSheets';
import { PlayerSheet } from './PlayerSheet';
import { SinBinSheet } from './SinBinSheet';
import { UndoSheet } from './UndoSheet';

const MATCH_SHEETS = {
  goal: GoalSheet,
  assist: AssistSheet,
  penalty: PenaltySheet,
  card: CardSheet,
  injury: InjurySheet,
  arrival: ArrivalSheet,
  powerPlay: PowerPlaySheet,
  change: ChangeSheet,
  endHalf: EndHalfSheet,
  clock: ClockSheet,
  events: EventsSheet,
  undo: UndoSheet,
  forecast: ForecastSheet,
  menu: MenuSheet,
};

const PLAYER_SHEETS = { player: PlayerSheet, swap: SwapSheet, replacement: ReplacementSheet, sinBin: SinBinSheet };

/** Renders the sheet that is open, and opens one for a slot that needs a player. */
export function OpenSheet({ sheet, ...props }: MatchProps & { sheet: MatchSheet | null }): ReactElement | null {
  const { match, controls } = props;
  const slotIndexToFill = findSlotToFill(match.state, match.log.at(-1)?.action);
  const askForPlayer = useEffectEvent((slotIndex: number) => controls.openSheet({ type: 'emptySlot', slotIndex }));
  useEffect(() => {
    if (slotIndexToFill !== null) askForPlayer(slotIndexToFill);
  }, [slotIndexToFill]);

  if (!sheet) return null;
  if (sheet.type === 'emptySlot') return <EmptySlotSheet {...props} slotIndex={sheet.slotIndex} />;
  if ('playerId' in sheet) {
    const SheetForPlayer = PLAYER_SHEETS[sheet.type];
    return <SheetForPlayer {...props} playerId={sheet.playerId} />;
  }
  const SheetForMatch = MATCH_SHEETS[sheet.type];
  return <SheetForMatch {...props} />;
}
