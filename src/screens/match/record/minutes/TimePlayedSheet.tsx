import { isEqual } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useAction } from '@/components/hooks/useAction';
import { Button, ListCard, ListRow, Sheet, Stepper } from '@/components/ui';
import { getPeriodName } from '@/engine/match/matchText';
import { useAppStore } from '@/store/core/hooks';
import { recordStore } from '@/store/record/recordStore';
import type { Fixture } from '@/types/fixture';

/** Corrects a match that was cut short, or that was ended early by mistake. */
export function TimePlayedSheet({ fixture, onClose }: { fixture: Fixture; onClose(): void }): ReactElement {
  const savePlayedHalfMinutes = useAppStore(recordStore, (state) => state.savePlayedHalfMinutes);
  const storedCounts = fixture.playedHalfMinutes ?? [];
  const [minuteCounts, setMinuteCounts] = useState(storedCounts);
  const save = useAction(async () => {
    await savePlayedHalfMinutes(fixture.id, minuteCounts);
    onClose();
  });

  function renderHalf(minuteCount: number, halfIndex: number): ReactElement {
    const name = getPeriodName({ setup: fixture, halfIndex });
    const stepper = (
      <Stepper
        label={`${name} minutes`}
        value={minuteCount}
        min={0}
        max={fixture.halfLength}
        unit="′"
        onChange={(value) => setMinuteCounts(minuteCounts.map((count, index) => (index === halfIndex ? value : count)))}
      />
    );
    return <ListRow key={halfIndex} title={name} trailing={stepper} />;
  }

  return (
    <Sheet
      title="Time played"
      subtitle="For a match that was cut short, or ended by mistake."
      hasUnsavedChanges={!isEqual(minuteCounts, storedCounts)}
      onClose={onClose}
    >
      <ListCard>{minuteCounts.map(renderHalf)}</ListCard>
      <Button
        label="We played it all"
        variant="secondary"
        isDisabled={minuteCounts.every((count) => count === fixture.halfLength)}
        onPress={() => setMinuteCounts(minuteCounts.map(() => fixture.halfLength))}
      />
      <Button label="Save time played" isBusy={save.isRunning} onPress={save.run} />
    </Sheet>
  );
}
