import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactElement } from 'react';
import { Controller, useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Card, FormTextField, Icon, IconButton, Touchable } from '@/components/ui';
import type { PlayerReview } from '@/engine/match/record/editRecord';
import type { ReviewInput } from '@/engine/match/record/reviewInput';
import { createStylesHook, radius, spacing } from '@/theme';
import type { Player } from '@/types/player';
import { RatingInput } from './RatingStars';
import { ReviewHeader } from './ReviewHeader';

interface ReviewCardProps {
  control: Control<ReviewInput, unknown, PlayerReview[]>;
  /** The player's index in the form's `players`. */
  index: number;
  player: Player;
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
      <ReviewHeader
        player={player}
        summary={summary}
        isAwarded={isAwarded}
        trailing={
          <Touchable
            role="checkbox"
            aria-label={`Player of the match: ${player.name}`}
            aria-checked={isAwarded}
            onPress={() => award.onChange(isAwarded ? null : player.id)}
            style={[styles.award, isAwarded && styles.givenAward]}
          >
            <Icon icon={Trophy} colour={isAwarded ? 'onFill' : 'textSecondary'} />
          </Touchable>
        }
      />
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
