import { uniq } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { diagnoseRota, type Finding } from '@/engine/rota/diagnoseRota';
import { findRuleViolations } from '@/engine/rota/findRuleViolations';
import type { RotaSummary } from '@/engine/rota/summary';
import type { GetPlayerName, RotaOptions } from '@/engine/rota/types';
import { describeFinding, describeViolation } from '@/engine/rota/wording';
import type { RotaPlan } from '@/store/rota/loadRotaPlan';
import { formatList } from '@/utils/labels';

/** Lets the screen finish painting and sliding in before the diagnosis occupies the JavaScript thread. */
const DIAGNOSIS_DELAY_MS = 350;
const MAX_LISTED_COUNT = 4;

export interface RotaNote {
  tone: 'accent' | 'warning';
  title: string;
  message: string;
  /** A note that swaps cause stands below the grid, so that the cells do not move between taps. */
  isFromSwaps: boolean;
  fix?: { label: string; settings: Partial<RotaOptions> };
}

function toFindingNote(finding: Finding, getName: GetPlayerName): RotaNote {
  const { title, message, fixLabel } = describeFinding(finding, getName);
  const limit = finding.kind === 'fairnessLimit' ? finding : null;
  const isWarning = limit ? limit.fix !== null : finding.kind === 'shortSide';
  return {
    tone: isWarning ? 'warning' : 'accent',
    title,
    message,
    isFromSwaps: limit?.cause.rule === 'handEdits',
    fix: limit?.fix && fixLabel ? { label: fixLabel, settings: limit.fix.settings } : undefined,
  };
}

function listViolationNotes(plan: RotaPlan, getName: GetPlayerName): RotaNote[] {
  const messages = uniq(
    findRuleViolations(plan.input, plan.segments).map((violation) => describeViolation(violation, getName)),
  );
  if (messages.length === 0) return [];
  const isFromSwaps = plan.rota?.editedByHand ?? false;
  const title = isFromSwaps ? 'A swap breaks a rule' : 'The squad has changed since this was planned';
  return [{ tone: 'warning', title, message: messages.slice(0, MAX_LISTED_COUNT).join('\n'), isFromSwaps }];
}

function listUnderHalfNotes({ underHalfPlayerIds }: RotaSummary, getName: GetPlayerName): RotaNote[] {
  const playerCount = underHalfPlayerIds.length;
  if (playerCount === 0) return [];
  const names =
    playerCount > MAX_LISTED_COUNT ? `${playerCount} players` : formatList(underHalfPlayerIds.map((id) => getName(id)));
  const message = `${names} ${playerCount === 1 ? 'gets' : 'get'} less than half of the time they’re here for. The FA recommends at least 50% for every child.`;
  return [{ tone: 'warning', title: 'Under half the match', message, isFromSwaps: false }];
}

/** Returns what the coach should know about a rota that is ready to start. The slower checks arrive after the paint. */
export function useRotaNotes(plan: RotaPlan, summary: RotaSummary, getName: GetPlayerName): RotaNote[] {
  const [diagnosis, setDiagnosis] = useState<{ version?: number; notes: RotaNote[] }>({ notes: [] });

  useEffect(() => {
    if (plan.status !== 'ready') return;
    const timer = setTimeout(() => {
      const findingNotes = diagnoseRota(plan.input, plan.segments).map((finding) => toFindingNote(finding, getName));
      setDiagnosis({ version: plan.rota?.version, notes: [...listViolationNotes(plan, getName), ...findingNotes] });
    }, DIAGNOSIS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [plan, getName]);

  return useMemo(() => {
    if (plan.status !== 'ready') return [];
    const diagnosedNotes = diagnosis.version === plan.rota?.version ? diagnosis.notes : [];
    return [...listUnderHalfNotes(summary, getName), ...diagnosedNotes];
  }, [plan, summary, getName, diagnosis]);
}
