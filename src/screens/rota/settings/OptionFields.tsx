import type { ReactElement } from 'react';
import { useController, type FieldPathByValue } from 'react-hook-form';
import { ListCard, MoreOptions, Section, SegmentedControl, SwitchRow, Text, type Option } from '@/components/ui';
import type { PositionMode } from '@/types/rota';
import type { RotaForm, RotaFormValues } from './formSchema';

const POSITION_OPTIONS: readonly Option<PositionMode>[] = [
  { value: 'keep', label: 'Keep' },
  { value: 'cover', label: 'Cover' },
  { value: 'rotate', label: 'Rotate' },
];

const POSITION_HINTS: Record<PositionMode, string> = {
  keep: 'Players stay in their own positions, even if the minutes end up less even.',
  cover: 'Own positions first, covering elsewhere when that keeps the minutes fair.',
  rotate: 'Everyone tries as many different positions as they can.',
};

export function PositionFields({ form }: { form: RotaForm }): ReactElement {
  const { field } = useController({ control: form.control, name: 'positionMode' });
  return (
    <Section title="Positions">
      <SegmentedControl label="Positions" options={POSITION_OPTIONS} value={field.value} onChange={field.onChange} />
      <Text variant="caption" colour="textSecondary">
        {POSITION_HINTS[field.value]}
      </Text>
    </Section>
  );
}

interface FormSwitchProps {
  form: RotaForm;
  name: FieldPathByValue<RotaFormValues, boolean>;
  title: string;
  subtitle: string;
}

function FormSwitch({ form, name, ...rowProps }: FormSwitchProps): ReactElement {
  const { field } = useController({ control: form.control, name });
  return <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />;
}

/** The options that decide who rests when, which matter only with a bench. */
export function BenchFields({ form }: { form: RotaForm }): ReactElement {
  return (
    <>
      <Section title="Strength on the pitch">
        <ListCard>
          <FormSwitch
            form={form}
            name="abilityBalance"
            title="Balance ability"
            subtitle="Your strongest never all rest at once."
          />
          <FormSwitch
            form={form}
            name="strongStart"
            title="Strong start"
            subtitle="Kick off with your strongest team."
          />
          <FormSwitch form={form} name="strongFinish" title="Strong finish" subtitle="End with your strongest team." />
        </ListCard>
      </Section>
      <MoreOptions isInitiallyOpen={form.formState.defaultValues?.fewerChanges}>
        <ListCard>
          <FormSwitch
            form={form}
            name="fewerChanges"
            title="Fewer changes"
            subtitle="Just as fair, with fewer substitutions and longer rests."
          />
        </ListCard>
      </MoreOptions>
    </>
  );
}
