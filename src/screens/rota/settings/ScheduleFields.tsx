import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Chip,
  FormTextField,
  ListCard,
  ListRow,
  Section,
  SegmentedControl,
  Stepper,
  Text,
} from '@/components/ui';
import { getMatchMinutes } from '@/engine/fixtures/fixtureFacts';
import { getChangeMinutes, type Schedule } from '@/engine/rota/schedule';
import { DEFAULT_CHANGE_INTERVAL } from '@/engine/rota/settings';
import { formatChangeMinute } from '@/engine/share/planWording';
import { spacing } from '@/theme';
import { formatCount, formatList } from '@/utils/labels';
import { addTypedMinutes, findScheduleError, type RotaForm } from './formSchema';

type Match = Pick<Schedule, 'halves' | 'halfLength'>;

const KIND_OPTIONS = [
  { value: 'interval', label: 'Regular' },
  { value: 'custom', label: 'My own minutes' },
] as const;

const MAX_LISTED_MINUTE_COUNT = 12;

function describeSchedule(schedule: Schedule): string {
  const minutes = getChangeMinutes(schedule);
  if (minutes.length === 0) return 'No changes: the starting team plays the whole match.';
  if (minutes.length > MAX_LISTED_MINUTE_COUNT) return `${minutes.length} chances to change, counting the breaks.`;
  return `Changes at ${formatList(minutes.map((minute) => formatChangeMinute(schedule, minute)))}.`;
}

function CustomMinutes({ form, match, minutes }: { form: RotaForm; match: Match; minutes: number[] }): ReactElement {
  function removeMinute(minute: number): void {
    form.setValue(
      'customChanges',
      minutes.filter((other) => other !== minute),
      { shouldDirty: true },
    );
    form.clearErrors('customText');
  }
  return (
    <>
      <FormTextField
        control={form.control}
        name="customText"
        label="Change minutes"
        placeholder="Such as 10, 20, 35"
        hint={`From 1 to ${getMatchMinutes(match) - 1}, counted from kick-off.`}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        style={styles.field}
        returnKeyType="done"
        onSubmitEditing={() => addTypedMinutes(form, match)}
      />
      <Button
        label="Add minutes"
        icon={Plus}
        variant="secondary"
        size="small"
        onPress={() => addTypedMinutes(form, match)}
      />
      {minutes.length > 0 && (
        <View style={styles.chips}>
          {minutes.map((minute) => (
            <Chip
              key={minute}
              role="button"
              label={`${minute}′`}
              aria-label={`Remove minute ${minute}`}
              trailingIcon={X}
              isSelected
              onPress={() => removeMinute(minute)}
            />
          ))}
        </View>
      )}
    </>
  );
}

export function ScheduleFields({ form, match }: { form: RotaForm; match: Match }): ReactElement {
  const [changeEvery, customChanges] = useWatch({ control: form.control, name: ['changeEvery', 'customChanges'] });
  const schedule = { ...match, settings: { changeEvery, customChanges } };
  const errorMessage = findScheduleError(schedule);

  function setSchedule(settings: Schedule['settings']): void {
    form.setValue('changeEvery', settings.changeEvery, { shouldDirty: true });
    form.setValue('customChanges', settings.customChanges, { shouldDirty: true });
    form.clearErrors();
  }

  // The other kind's value is retained while this one is shown, so that switching back restores it.
  const [hiddenSettings, setHiddenSettings] = useState<Schedule['settings']>(
    changeEvery === null
      ? { changeEvery: DEFAULT_CHANGE_INTERVAL, customChanges: null }
      : { changeEvery: null, customChanges: [] },
  );
  const kind = changeEvery === null ? 'custom' : 'interval';

  function changeKind(nextKind: typeof kind): void {
    if (nextKind === kind) return;
    setSchedule(hiddenSettings);
    setHiddenSettings(schedule.settings);
  }

  return (
    <Section title="Changes">
      <SegmentedControl label="Changes" options={KIND_OPTIONS} value={kind} onChange={changeKind} />
      {changeEvery === null ? (
        <CustomMinutes form={form} match={match} minutes={customChanges ?? []} />
      ) : (
        <ListCard>
          <ListRow
            title={`Every ${formatCount(changeEvery, 'minute')}`}
            trailing={
              <Stepper
                label="minutes between changes"
                value={changeEvery}
                min={1}
                max={match.halfLength}
                unit="′"
                onChange={(minuteCount) => setSchedule({ changeEvery: minuteCount, customChanges: null })}
              />
            }
          />
        </ListCard>
      )}
      <Text
        role={errorMessage ? 'alert' : undefined}
        variant="caption"
        colour={errorMessage ? 'danger' : 'textSecondary'}
      >
        {errorMessage ?? describeSchedule(schedule)}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
