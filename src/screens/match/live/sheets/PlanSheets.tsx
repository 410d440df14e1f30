import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement, ReactNode } from 'react';
import { Button, Card, ListCard, ListRow, Section, Sheet, Text } from '@/components/ui';
import { canReplan } from '@/engine/match/checkAction';
import { describeNextChange } from '@/engine/match/matchText';
import type { ShownChange } from '@/engine/match/matchView';
import type { ShownMatch } from '@/store/match/matchStore';
import { ChangeButtons } from '../ChangeCard';
import { ChangeRows } from '../ChangeRows';
import type { MatchProps } from '../useMatchControls';

interface ChangeSectionProps {
  match: ShownMatch;
  title: string;
  shownChange: ShownChange;
  children: ReactNode;
}

function ChangeSection({ match, title, shownChange, children }: ChangeSectionProps): ReactElement {
  return (
    <Section title={title}>
      <Card>
        <ChangeRows change={shownChange.change} getName={match.getName} />
        {children}
      </Card>
    </Section>
  );
}

export function ChangeSheet({ match, controls }: MatchProps): ReactElement {
  const { state, heldChange, lastChange, nextChange } = match;
  return (
    <Sheet
      title="Changes"
      subtitle="Each counts from its planned minute unless you say otherwise."
      onClose={controls.closeSheet}
    >
      {heldChange && (
        <ChangeSection match={match} title={`On hold · ${heldChange.minute}′`} shownChange={heldChange}>
          <ChangeButtons controls={controls} changeMinute={heldChange.minute} types={['skipChange', 'makeChange']} />
        </ChangeSection>
      )}
      {!heldChange && lastChange && (
        <ChangeSection match={match} title={`Last change · ${lastChange.minute}′`} shownChange={lastChange}>
          <ChangeButtons controls={controls} changeMinute={lastChange.minute} types={['skipChange', 'holdChange']} />
        </ChangeSection>
      )}
      {!heldChange && nextChange && (
        <ChangeSection match={match} title={describeNextChange(state, nextChange)} shownChange={nextChange}>
          {nextChange.kind === 'planned' && (
            <ChangeButtons
              controls={controls}
              changeMinute={nextChange.minute}
              types={['skipChange', 'holdChange', 'makeChange']}
            />
          )}
        </ChangeSection>
      )}
    </Sheet>
  );
}

export function ForecastSheet({ match, controls }: MatchProps): ReactElement {
  return (
    <Sheet
      title="Heading for under 50%"
      subtitle="Every child should play at least half of the time they’re here."
      onClose={controls.closeSheet}
    >
      <ListCard>
        {match.underHalfForecasts.map(({ playerId, minutesPlayed, possibleMinutes }) => (
          <ListRow
            key={playerId}
            title={match.getName(playerId)}
            subtitle={`On course for ${minutesPlayed} of ${possibleMinutes} min`}
            trailing={
              <Text
                variant="figureLarge"
                colour="warning"
              >{`${Math.floor((100 * minutesPlayed) / possibleMinutes)}%`}</Text>
            }
          />
        ))}
      </ListCard>
      {canReplan(match.state) && (
        <Button label="Re-plan the rest of the match" icon={RefreshCw} onPress={controls.replan} />
      )}
    </Sheet>
  );
}
