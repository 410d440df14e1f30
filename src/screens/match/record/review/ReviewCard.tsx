import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactElement } from 'react';
import { Controller, useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { PlayerAvatar } from '@/components/PlayerAvatar';
import { Card, FormTextField, Icon, IconButton, Text, Touchable } from '@/components/ui';
import type { PlayerReview } from '@/engine/match/record/editRecord';
import type { ReviewInput } from '@/engine/match/record/reviewInput';
import { createStylesHook, radius, spacing } from '@/theme';
import type { Player } from '@/types/player';
import { RatingInput } from './RatingStars';

interface ReviewCardProps {
  control: Control<ReviewInput, unknown, PlayerReview[]>;
  /** The player's index in the form's `players`. */
  index: number;
  player: Player;
  /** What the player did, such as "35 min · 2 goals". */
  summary: string;
  hasNote: boolean;
}

export function ReviewCard({ control, index, player, summary, hasNote }: ReviewCardProps): ReactElement {
  const styles = useStyles();
  const [isNoteAdded, setIsNoteAdded] = useState(false);
  const isNoteShown = hasNote || isNoteAdded;
  const { field: award } = useController({ control, name: 'playerOfTheMatchId' });
  const isAwarded = award.value === player.id;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <PlayerAvatar player={player} />
        <View style={styles.titles}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {player.name}
          </Text>
          <Text variant="caption" colour="textSecondary">
            {summary}
          </Text>
          {isAwarded && (
            <Text variant="captionStrong" colour="warning">
              Player of the match
            </Text>
          )}
        </View>
        <Touchable
          role="checkbox"
          aria-label={`Player of the match: ${player.name}`}
          aria-checked={isAwarded}
          onPress={() => award.onChange(isAwarded ? null : player.id)}
          style={[styles.award, isAwarded && styles.givenAward]}
        >
          <Icon icon={Trophy} colour={isAwarded ? 'onFill' : 'textSecondary'} />
        </Touchable>
      </View>
      <View style={styles.controls}>
        <Controller
          control={control}
          name={`players.${index}.rating`}
          render={({ field }) => <RatingInput playerName={player.name} value={field.value} onChange={field.onChange} />}
        />
        {!isNoteShown && (
          <IconButton
            icon={MessageSquarePlus}
            label={`Add a note for ${player.name}`}
            surface="none"
            colour="textSecondary"
            onPress={() => setIsNoteAdded(true)}
          />
        )}
      </View>
      {isNoteShown && (
        <FormTextField
          control={control}
          name={`players.${index}.note`}
          label="To work on"
          aria-label={`Note for ${player.name}`}
          placeholder="e.g. Look up before passing"
          multiline
          autoFocus={isNoteAdded}
          style={styles.note}
          inputStyle={styles.noteInput}
        />
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  card: { gap: spacing.xxs, paddingHorizontal: 12, paddingTop: 12, paddingBottom: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1 },
  award: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colours.raised,
  },
  givenAward: { backgroundColor: colours.warning },
  controls: { flexDirection: 'row', justifyContent: 'space-between', marginLeft: -spacing.xs },
  note: { marginBottom: spacing.sm },
  noteInput: { minHeight: 72 },
}));
