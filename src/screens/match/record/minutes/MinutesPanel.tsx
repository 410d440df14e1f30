import Timer from 'lucide-react-native/icons/timer';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PlayerAvatar } from '@/components/PlayerAvatar';
import { Icon, ListCard, ListRow, Section, Sheet, Text } from '@/components/ui';
import { getMatchMinutes } from '@/engine/fixtures/fixtureFacts';
import { getCreditedMinutes } from '@/engine/match/record/MatchRecord';
import { getPlayedMinutes } from '@/engine/rota/summary';
import { createStylesHook, spacing } from '@/theme';
import type { RecordView } from '../useRecordView';
import { MinutesRow } from './MinutesRow';
import { PlayerMinutesSheet } from './PlayerMinutesSheet';
import { TimePlayedSheet } from './TimePlayedSheet';
import { TotalWarnings } from './TotalWarnings';

function PlanLegend(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.legend}>
      <View style={styles.marker} />
      <Text variant="caption" colour="textSecondary">
        plan
      </Text>
    </View>
  );
}

export function MinutesPanel({ view }: { view: RecordView }): ReactElement {
  const { record, plan, players, getPlayer } = view;
  const [editedPlayerId, setEditedPlayerId] = useState<string | null>(null);
  const [isChoosingPlayer, setIsChoosingPlayer] = useState(false);
  const [isEditingTime, setIsEditingTime] = useState(false);
  const matchMinutes = getMatchMinutes(record.fixture);
  const absentPlayers = players.filter((player) => !record.playerMatches.some((row) => row.playerId === player.id));

  function choosePlayer(playerId: string): void {
    setIsChoosingPlayer(false);
    setEditedPlayerId(playerId);
  }

  return (
    <>
      <TotalWarnings record={record} />
      <Section title="Minutes played" accessory={plan.length > 0 && <PlanLegend />}>
        <ListCard>
          {record.playerMatches.length === 0 && <ListRow title="Nobody is down as playing" />}
          {record.playerMatches.map((row) => (
            <MinutesRow
              key={row.playerId}
              player={getPlayer(row.playerId)}
              playerMatch={row}
              fixture={record.fixture}
              plannedMinutes={plan.length > 0 ? getPlayedMinutes(plan, row.playerId) : null}
              onPress={() => setEditedPlayerId(row.playerId)}
            />
          ))}
        </ListCard>
      </Section>
      <ListCard>
        {absentPlayers.length > 0 && (
          <ListRow
            title="Add a player"
            subtitle="Someone who was there but isn’t listed"
            leading={<Icon icon={UserPlus} colour="accent" />}
            onPress={() => setIsChoosingPlayer(true)}
          />
        )}
        <ListRow
          title="Time played"
          subtitle={`${getCreditedMinutes(record.fixture)} of ${matchMinutes} min`}
          leading={<Icon icon={Timer} colour="accent" />}
          onPress={() => setIsEditingTime(true)}
        />
      </ListCard>
      {isEditingTime && <TimePlayedSheet fixture={record.fixture} onClose={() => setIsEditingTime(false)} />}
      {isChoosingPlayer && (
        <Sheet title="Who else was there?" onClose={() => setIsChoosingPlayer(false)}>
          <ListCard>
            {absentPlayers.map((player) => (
              <ListRow
                key={player.id}
                title={player.name}
                subtitle={player.archived ? 'Archived' : undefined}
                leading={<PlayerAvatar player={player} />}
                onPress={() => choosePlayer(player.id)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
      {editedPlayerId !== null && (
        <PlayerMinutesSheet
          record={record}
          player={getPlayer(editedPlayerId)}
          onClose={() => setEditedPlayerId(null)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  marker: { width: 2, height: 14, borderRadius: 1, backgroundColor: colours.text },
}));
