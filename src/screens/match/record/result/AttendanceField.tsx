import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { PlayerAvatar } from '@/components/PlayerAvatar';
import { Button, CheckboxRow, Icon, ListCard, ListRow, Notice, Sheet } from '@/components/ui';
import { setAttendance } from '@/engine/match/record/manualResult';
import type { ResultDraft } from './ResultDraft';

export function AttendanceField({ draft }: { draft: ResultDraft }): ReactElement {
  const { input, preview, getPlayer, updateInput } = draft;
  const [isOpen, setIsOpen] = useState(false);
  if (input.players.length === 0) {
    return (
      <Notice
        tone="accent"
        message="Your squad is empty, so only the score is saved. You can add players to the record later."
      />
    );
  }
  const summary = `${preview.playerMatches.length} of ${input.players.length} in the squad`;
  return (
    <>
      <ListCard>
        <ListRow
          title="Who was there?"
          subtitle={summary}
          leading={<Icon icon={Users} colour="textSecondary" />}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {isOpen && (
        <Sheet title="Who was there?" subtitle={summary} onClose={() => setIsOpen(false)}>
          <ListCard>
            {input.players.map(({ playerId, isPresent }) => (
              <CheckboxRow
                key={playerId}
                title={getPlayer(playerId).name}
                leading={<PlayerAvatar player={getPlayer(playerId)} />}
                value={isPresent}
                onChange={(value) => updateInput((current) => setAttendance(current, playerId, value))}
              />
            ))}
          </ListCard>
          <Button label="Done" onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
