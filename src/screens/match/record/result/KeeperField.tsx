import { isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';
import { ChipGroup, Field, type Option } from '@/components/ui';
import { chooseKeeper, type KeeperChoice } from '@/engine/match/record/manualResult';
import type { ResultDraft } from './ResultDraft';

const LABEL = 'Who was in goal?';

export function KeeperField({ draft }: { draft: ResultDraft }): ReactElement {
  const { setup, input, preview, getName, updateInput } = draft;
  const choices: Option<KeeperChoice>[] = [
    ...(setup.plan.length > 0
      ? [{ label: 'As planned', value: { keeperMode: 'planned', keeperId: null } } as const]
      : []),
    ...preview.playerMatches.map(({ playerId }): Option<KeeperChoice> => ({
      label: getName(playerId),
      value: { keeperMode: 'single', keeperId: playerId },
    })),
    ...(setup.plan.length > 0
      ? []
      : [{ label: 'They took turns', value: { keeperMode: 'shared', keeperId: null } } as const]),
  ];
  const { keeperMode, keeperId } = input;
  return (
    <Field label={LABEL} hint={keeperMode === 'shared' ? 'Type each keeper’s minutes in goal below.' : undefined}>
      <ChipGroup
        label={LABEL}
        options={choices.map(({ label }, index) => ({ label, value: index }))}
        value={choices.findIndex(({ value }) => isEqual(value, { keeperMode, keeperId }))}
        onChange={(index) => updateInput((current) => chooseKeeper(current, choices[index].value))}
      />
    </Field>
  );
}
