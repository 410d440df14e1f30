import type { ReactElement } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { FORMAT_OPTIONS } from '@/components/options';
import { ChipGroup, Field, FormTextField, MoreOptions, SegmentedControl, type Option } from '@/components/ui';
import type { KeeperCredit, TeamDetails } from '@/types/team';
import { ColourPicker } from './ColourPicker';

const KEEPER_CREDIT_OPTIONS: readonly Option<KeeperCredit>[] = [
  { value: 'full', label: 'In full' },
  { value: 'half', label: 'Half' },
  { value: 'none', label: 'Not at all' },
];

export function TeamFields({ form }: { form: UseFormReturn<TeamDetails> }): ReactElement {
  const { control } = form;
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Team name"
        placeholder="e.g. Riverside U10"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Field label="Usual format">
        <Controller
          control={control}
          name="defaultFormat"
          render={({ field }) => (
            <ChipGroup label="Usual format" options={FORMAT_OPTIONS} value={field.value} onChange={field.onChange} />
          )}
        />
      </Field>
      <Field label="Team colour">
        <Controller
          control={control}
          name="colour"
          render={({ field }) => <ColourPicker value={field.value} onChange={field.onChange} />}
        />
      </Field>
      <MoreOptions isInitiallyOpen={form.getValues('keeperCredit') !== 'full'}>
        <Field
          label="Time in goal counts"
          hint="How much a spell in goal counts towards a child’s fair share of minutes."
        >
          <Controller
            control={control}
            name="keeperCredit"
            render={({ field }) => (
              <SegmentedControl
                label="Time in goal counts"
                options={KEEPER_CREDIT_OPTIONS}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Field>
      </MoreOptions>
    </>
  );
}
