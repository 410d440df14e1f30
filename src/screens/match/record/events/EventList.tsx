import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, ListCard, ListRow, Text } from '@/components/ui';
import { toEventDraft, type EventDraft } from '@/engine/match/record/eventDraft';
import { describeEvent } from '@/engine/match/record/recordText';
import { listTimelineEntries, type TimelineEntry } from '@/engine/match/record/timeline';
import type { GetPlayerName } from '@/engine/rota/types';
import { createStylesHook, radius, spacing } from '@/theme';
import type { MatchEvent } from '@/types/record';
import { EVENT_ICONS } from './eventIcons';

interface EventListProps {
  events: readonly MatchEvent[];
  isVisible(event: MatchEvent): boolean;
  getName: GetPlayerName;
  onEdit(draft: EventDraft): void;
}

/** Shows nothing when no event is visible. */
export function EventList({ events, isVisible, getName, onEdit }: EventListProps): ReactElement {
  const styles = useStyles();
  const entries = listTimelineEntries(events).filter(({ event }) => isVisible(event));
  const hasMinuteColumn = entries.some(({ event }) => event.minute !== null);

  function renderEntry({ event, scoreText }: TimelineEntry): ReactElement {
    const { title, detail } = describeEvent(event, events, getName);
    const leading = (
      <View style={styles.leading}>
        {hasMinuteColumn && (
          <Text variant="figure" colour="textSecondary" isCompact style={styles.minute}>
            {event.minute === null ? '–' : `${event.minute}′`}
          </Text>
        )}
        <View style={styles.icon}>
          <Icon {...EVENT_ICONS[event.type]} size={18} />
        </View>
      </View>
    );
    return (
      <ListRow
        key={event.id}
        aria-label={compact([title, detail, event.minute !== null && `minute ${event.minute}`]).join(', ')}
        title={title}
        subtitle={detail}
        leading={leading}
        trailing={scoreText ? <Text variant="figure">{scoreText}</Text> : undefined}
        onPress={() => onEdit(toEventDraft(event, events))}
      />
    );
  }

  return <>{entries.length > 0 && <ListCard>{entries.map(renderEntry)}</ListCard>}</>;
}

const useStyles = createStylesHook(({ colours }) => ({
  leading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  minute: { minWidth: 34 },
  icon: { padding: spacing.sm, borderRadius: radius.round, backgroundColor: colours.raised },
}));
