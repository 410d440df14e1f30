import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { Icon, ListCard, ListRow, Sheet } from '@/components/ui';
import { MINUTE_MS } from '@/engine/match/matchClock';
import { describeAction, describeChange } from '@/engine/match/matchText';
import type { ShownMatch } from '@/store/match/matchStore';
import type { LiveAction, LiveLogEntry } from '@/types/liveAction';
import type { MatchProps } from '../useMatchControls';

/** Undoing one of these takes back the match time that has passed since. */
const CLOCK_START_WARNINGS: Partial<Record<LiveAction['type'], string>> = {
  kickOff: 'Back to before kick-off: the clock returns to 0:00',
  startHalf: 'Back to the break: the time since is lost',
  resume: 'Back to the pause: the time since is lost',
};

function getLastEntry({ log }: ShownMatch): LiveLogEntry {
  return log[log.length - 1];
}

/** Returns the planned change that has taken effect since the coach's last action. */
function findLaterChange(match: ShownMatch): ShownMatch['lastChange'] {
  const { lastChange, state } = match;
  const isLater = lastChange && state.phase !== 'break' && lastChange.minute * MINUTE_MS > getLastEntry(match).clockMs;
  return isLater ? lastChange : null;
}

/** Returns the entry that Undo removes without asking; null if it could mean two things or would lose match time. */
export function findUnambiguousUndo(match: ShownMatch): LiveLogEntry | null {
  const entry = getLastEntry(match);
  return entry.action.type in CLOCK_START_WARNINGS || findLaterChange(match) ? null : entry;
}

export function UndoSheet({ match, controls }: MatchProps): ReactElement {
  const entry = getLastEntry(match);
  const laterChange = findLaterChange(match);
  const icon = <Icon icon={Undo2} colour="accent" />;
  return (
    <Sheet title="What do you want to undo?" onClose={controls.closeSheet}>
      <ListCard>
        {laterChange && (
          <ListRow
            title={`The change at ${laterChange.minute}′`}
            subtitle={describeChange(laterChange.change, match.getName)}
            trailing={icon}
            onPress={() => controls.performAction({ type: 'holdChange', changeMinute: laterChange.minute })}
          />
        )}
        <ListRow
          title={describeAction(entry.action, match.getName)}
          subtitle={CLOCK_START_WARNINGS[entry.action.type] ?? `At ${Math.floor(entry.clockMs / MINUTE_MS)}′`}
          trailing={icon}
          onPress={() => controls.undoAction(entry)}
        />
      </ListCard>
    </Sheet>
  );
}
