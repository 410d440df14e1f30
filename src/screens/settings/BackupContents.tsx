import { useMemo, type ReactElement } from 'react';
import { TeamCrest } from '@/components/TeamCrest';
import { Card, FigureTile, FigureTileRow, ListCard, ListRow, Notice, Section, Text } from '@/components/ui';
import { summariseBackup, type BackupTeamSummary } from '@/engine/backup/summariseBackup';
import { useServices } from '@/store/core/hooks';
import type { Backup } from '@/types/backup';
import { formatCount } from '@/utils/labels';
import { formatBackupDate } from './backupDate';

function describeTeam({ playerCount, fixtureCount, playedCount }: BackupTeamSummary): string {
  return `${formatCount(playerCount, 'player')} · ${formatCount(fixtureCount, 'fixture')}, ${playedCount} played`;
}

/** Shows what a backup file holds, before it is restored. */
export function BackupContents({ backup }: { backup: Backup }): ReactElement {
  const summary = useMemo(() => summariseBackup(backup), [backup]);
  const now = useServices().clock.getNow();
  return (
    <>
      <Card variant="raised">
        <Text role="heading" variant="heading">
          Made {formatBackupDate(summary.exportedAt, now)}
        </Text>
        <FigureTileRow>
          <FigureTile label="Players" value={summary.playerCount} />
          <FigureTile label="Fixtures" value={summary.fixtureCount} />
          <FigureTile label="Photos" value={summary.photoCount} />
        </FigureTileRow>
      </Card>
      {summary.liveOpponent !== null && (
        <Notice
          tone="accent"
          message={`The match against ${summary.liveOpponent} was live when this backup was made, and will be live again.`}
        />
      )}
      <Section title={formatCount(summary.teams.length, 'team')}>
        <ListCard>
          {summary.teams.map((teamSummary) => (
            <ListRow
              key={teamSummary.team.id}
              title={teamSummary.team.name}
              subtitle={describeTeam(teamSummary)}
              leading={<TeamCrest team={teamSummary.team} />}
            />
          ))}
        </ListCard>
      </Section>
    </>
  );
}
