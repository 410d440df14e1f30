import type { ReactElement } from 'react';
import { Controller, useWatch, type Control } from 'react-hook-form';
import { Field, FormTextField, type Option } from '@/components/ui';
import { listUnassistedGoals, type EventDraft, type EventInput } from '@/engine/match/record/eventDraft';
import { EVENT_RULES, type EventField } from '@/engine/match/record/eventRules';
import type { MatchRecord } from '@/engine/match/record/MatchRecord';
import type { GetPlayerName } from '@/engine/rota/types';
import type { MatchEventType } from '@/types/record';
import { listPositionOptions } from '../positionOptions';
import { ExpandableChips } from './ExpandableChips';

type ChoiceField = Exclude<EventField, 'minute'>;

interface ChoiceText {
  label: string;
  /** The label of the null option, which only an optional field has. */
  noneLabel: string;
}

const CHOICE_FIELDS: readonly ChoiceField[] = [
  'linkedEventId',
  'playerId',
  'assistPlayerId',
  'replacedPlayerId',
  'position',
];

const DEFAULT_TEXTS: Record<ChoiceField, ChoiceText> = {
  linkedEventId: { label: 'For which goal?', noneLabel: '' },
  playerId: { label: 'Player', noneLabel: 'Not sure' },
  assistPlayerId: { label: 'Assist', noneLabel: 'No assist' },
  replacedPlayerId: { label: 'Went off', noneLabel: 'Nobody' },
  position: { label: 'Position', noneLabel: 'To the bench' },
};

const SCORER_TEXT: ChoiceText = { label: 'Scorer', noneLabel: 'No scorer' };

const TEXTS_BY_TYPE: Partial<Record<MatchEventType, Partial<Record<ChoiceField, ChoiceText>>>> = {
  goal: { playerId: SCORER_TEXT },
  penaltyScored: { playerId: SCORER_TEXT },
  sub: {
    playerId: { label: 'Came on', noneLabel: 'Nobody' },
    position: { label: 'Position', noneLabel: 'Like for like' },
  },
  powerPlayEnd: { playerId: DEFAULT_TEXTS.replacedPlayerId },
};

interface EventFieldsProps {
  control: Control<EventInput, unknown, EventDraft>;
  /** The event as it was opened. The assist, and a field that already had a value, show only that value at first. */
  draft: EventDraft;
  record: MatchRecord;
  getName: GetPlayerName;
}

/** The fields that the chosen type of event has. */
export function EventFields({ control, draft, record, getName }: EventFieldsProps): ReactElement {
  const type = useWatch({ control, name: 'type' });
  const rule = EVENT_RULES[type];

  function listOptions(field: ChoiceField): Option<string | null>[] {
    if (field === 'position') return listPositionOptions(record.fixture);
    if (field !== 'linkedEventId') {
      return record.playerMatches.map(({ playerId }) => ({ value: playerId, label: getName(playerId) }));
    }
    return listUnassistedGoals(record.events.filter((event) => event.id !== draft.id)).map(
      ({ id, playerId, minute }) => ({
        value: id,
        label: `${playerId ? getName(playerId) : 'No scorer'}${minute === null ? '' : ` ${minute}′`}`,
      }),
    );
  }

  function renderChoice(name: ChoiceField): ReactElement {
    const { label, noneLabel } = TEXTS_BY_TYPE[type]?.[name] ?? DEFAULT_TEXTS[name];
    const options = [...listOptions(name), ...(rule[name] === 'optional' ? [{ value: null, label: noneLabel }] : [])];
    const hint =
      name === 'linkedEventId' && options.length === 0
        ? 'No goal is waiting for an assist. Add the goal first.'
        : undefined;
    return (
      <Controller
        key={name}
        control={control}
        name={name}
        render={({ field, fieldState }) => (
          <Field label={label} hint={hint} errorMessage={hint ? undefined : fieldState.error?.message}>
            <ExpandableChips
              label={label}
              options={options}
              value={field.value}
              onChange={field.onChange}
              isShownAtFirst={() => draft[name] === null && name !== 'assistPlayerId'}
              expandLabel={field.value === null ? 'Add' : 'Edit'}
            />
          </Field>
        )}
      />
    );
  }

  return (
    <>
      {CHOICE_FIELDS.filter((name) => rule[name]).map(renderChoice)}
      {rule.minute && (
        <FormTextField
          control={control}
          name="minute"
          label="Minute"
          placeholder={rule.minute === 'optional' ? 'Leave blank if you’re not sure' : 'Counted from kick-off'}
          inputMode="numeric"
          returnKeyType="done"
          isInSheet
        />
      )}
    </>
  );
}
