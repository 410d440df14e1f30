import List from 'lucide-react-native/icons/list';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, IconButton, ListCard, ListRow, Notice, Sheet, Text } from '@/components/ui';
import { isPowerPlay } from '@/engine/match/lineup';
import { isRemovableEvent, listLoggedEvents } from '@/engine/match/liveEvents';
import { isHalfInProgress } from '@/engine/match/matchClock';
import { describeLoggedEvent } from '@/engine/match/matchText';
import { useAppStore } from '@/store/core/hooks';
import { matchStore } from '@/store/match/matchStore';
import { useDiscardMatch } from '../useDiscardMatch';
import type { MatchProps } from '../useMatchControls';

export function MenuSheet({ match: { state }, controls }: MatchProps): ReactElement {
  const discardMatch = useDiscardMatch(useAppStore(matchStore, (store) => store.discardMatch));

  function handleDiscard(): void {
    controls.closeSheet();
    discardMatch();
  }

  return (
    <Sheet title="Match options" onClose={controls.closeSheet}>
      <ListCard>
        <ListRow
          title="Match events"
          subtitle="Check or remove goals, saves and cards"
          leading={<Icon icon={List} />}
          onPress={() => controls.openSheet({ type: 'events' })}
        />
        {isHalfInProgress(state) && (
          <ListRow
            title="Correct the clock"
            subtitle="Match the referee’s watch"
            leading={<Icon icon={Timer} />}
            onPress={() => controls.openSheet({ type: 'clock' })}
          />
        )}
        <ListRow
          title={isPowerPlay(state) ? 'End the power play' : 'Power play'}
          subtitle={isPowerPlay(state) ? 'Take the extra player off' : 'Send on an extra player'}
          leading={<Icon icon={Zap} />}
          onPress={() => controls.openSheet({ type: 'powerPlay' })}
        />
        <ListRow
          title="Discard this match"
          titleColour="danger"
          subtitle="If you kicked off by mistake"
          leading={<Icon icon={Trash} colour="danger" />}
          trailing={null}
          onPress={handleDiscard}
        />
      </ListCard>
    </Sheet>
  );
}

export function EventsSheet({ match: { state, getName }, controls }: MatchProps): ReactElement {
  const events = listLoggedEvents(state).reverse();
  return (
    <Sheet title="Match events" onClose={controls.closeSheet}>
      {events.length === 0 && (
        <Notice tone="accent" message="Nothing logged yet. Goals, saves and cards appear here." />
      )}
      <ListCard>
        {events.map((event) => {
          const title = describeLoggedEvent(event.type, event.playerId && getName(event.playerId));
          const removeEvent = () => controls.performAction({ type: 'removeEvent', eventSequence: event.sequence });
          return (
            <ListRow
              key={event.sequence}
              title={title}
              leading={
                <Text
                  variant="figure"
                  colour="textSecondary"
                  isCompact
                  style={styles.minute}
                >{`${event.minute}′`}</Text>
              }
              trailing={
                isRemovableEvent(state, event) && (
                  <IconButton
                    icon={Trash}
                    label={`Remove ${title}`}
                    surface="none"
                    colour="textSecondary"
                    onPress={removeEvent}
                  />
                )
              }
            />
          );
        })}
      </ListCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({ minute: { minWidth: 30 } });
