import { delay } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { showErrorToast } from '@/components/hooks/useAction';
import { diagnoseRota, type Finding } from '@/engine/rota/diagnoseRota';
import { generateRota } from '@/engine/rota/generateRota';
import type { RotaInput } from '@/engine/rota/types';
import type { RotaPlan } from '@/store/rota/loadRotaPlan';
import type { PlannedSegment } from '@/types/rota';

/** Lets the screen finish sliding in before the first trial, and handle taps between trials. */
const TRIAL_DELAY_MS = 300;

/** Returns null while the diagnosis of `plan` runs, and for a plan that is not ready to start. */
export function useDiagnosis(plan: RotaPlan): Finding[] | null {
  const [diagnosis, setDiagnosis] = useState<{ plan: RotaPlan; findings: Finding[] } | null>(null);
  // A swap does not change the trials' inputs, so its diagnosis reuses the earlier trials.
  const trialCacheRef = useRef(new Map<string, PlannedSegment[]>());

  useEffect(() => {
    if (plan.status !== 'ready') return;
    const controller = new AbortController();
    const { signal } = controller;

    async function generateTrial(input: RotaInput): Promise<PlannedSegment[]> {
      const cacheKey = JSON.stringify(input);
      const cachedSegments = trialCacheRef.current.get(cacheKey);
      if (cachedSegments) return cachedSegments;
      await delay(TRIAL_DELAY_MS, { signal });
      const { segments } = generateRota(input);
      trialCacheRef.current.set(cacheKey, segments);
      return segments;
    }

    diagnoseRota(plan.input, plan.segments, { isEditedByHand: plan.rota?.editedByHand ?? false, generateTrial }).then(
      (findings) => {
        if (!signal.aborted) setDiagnosis({ plan, findings });
      },
      (error: unknown) => {
        if (!signal.aborted) showErrorToast(error);
      },
    );
    return () => controller.abort();
  }, [plan]);

  return diagnosis?.plan === plan ? diagnosis.findings : null;
}
