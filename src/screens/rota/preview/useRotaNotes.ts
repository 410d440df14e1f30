import { partition, sortBy, uniq } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { listFindings, type Finding } from '@/engine/rota/diagnoseRota';
import { isSpreadWithinInterval } from '@/engine/rota/findFairnessLimit';
import { findRuleViolations } from '@/engine/rota/findRuleViolations';
import type { GetPlayerName, RotaOptions } from '@/engine/rota/types';
import { describeFinding, describeUnderHalf, describeViolation, REGENERATE_LABEL } from '@/engine/rota/wording';
import { useAppStore } from '@/store/core/hooks';
import { rotaStore } from '@/store/rota/rotaStore';
import type { RotaViewProps } from './RotaViewProps';
import { useDiagnosis } from './useDiagnosis';

const MAX_VIOLATION_COUNT = 3;
const WARNING_KINDS: readonly Finding['kind'][] = ['shortSide', 'tooLate', 'markedKeeper'];

export interface RotaNote {
  kind: Finding['kind'] | 'violation' | 'underHalf';
  tone: 'accent' | 'warning';
  title: string;
  message: string;
  /** Regenerates the rota with `settings` merged into its own. */
  fix?: { label: string; settings: Partial<RotaOptions> };
}

/** Reserves the room of the fairness note while its cause is diagnosed, so that the grid does not jump. */
const PENDING_LIMIT_NOTE: RotaNote = {
  kind: 'fairnessLimit',
  tone: 'accent',
  title: 'The minutes aren’t even',
  message: 'Working out why, and whether another setting would be fairer…',
};

type NoteSource = Pick<RotaViewProps, 'plan' | 'summary' | 'getName'>;

function toFindingNote(finding: Finding, getName: GetPlayerName): RotaNote {
  const { title, message, fixLabel } = describeFinding(finding, getName);
  const settings = (finding.kind === 'fairnessLimit' && finding.fix?.settings) || {};
  const fix = fixLabel === null ? undefined : { label: fixLabel, settings };
  return {
    kind: finding.kind,
    tone: fix || WARNING_KINDS.includes(finding.kind) ? 'warning' : 'accent',
    title,
    message,
    fix,
  };
}

function listPendingNotes({ plan: { input, segments }, getName }: NoteSource): RotaNote[] {
  return [
    ...(isSpreadWithinInterval(input, segments) ? [] : [PENDING_LIMIT_NOTE]),
    ...listFindings(input, segments).map((finding) => toFindingNote(finding, getName)),
  ];
}

function listViolationNotes({ plan, getName }: NoteSource): RotaNote[] {
  const violations = findRuleViolations(plan.input, plan.segments);
  if (violations.length === 0) return [];
  const messages = uniq(violations.map((violation) => describeViolation(violation, getName)));
  const note = {
    kind: 'violation',
    tone: 'warning',
    message: messages.slice(0, MAX_VIOLATION_COUNT).join('\n'),
  } as const;
  return plan.rota?.editedByHand
    ? [{ ...note, title: 'A swap breaks a rule' }]
    : [{ ...note, title: 'The squad has changed', fix: { label: REGENERATE_LABEL, settings: {} } }];
}

function listUnderHalfNotes({ summary: { underHalfPlayerIds }, getName }: NoteSource): RotaNote[] {
  if (underHalfPlayerIds.length === 0) return [];
  const { title, message } = describeUnderHalf(underHalfPlayerIds, getName);
  return [{ kind: 'underHalf', tone: 'warning', title, message }];
}

/** Lists the notes with the most useful first: those with a fix, then the other warnings. */
function listNotes(source: NoteSource, findings: readonly Finding[] | null): RotaNote[] {
  if (source.plan.status !== 'ready') return [];
  const notes = [
    ...listViolationNotes(source),
    ...(findings?.map((finding) => toFindingNote(finding, source.getName)) ?? listPendingNotes(source)),
    ...listUnderHalfNotes(source),
  ];
  return sortBy(notes, [(note) => Number(!note.fix), (note) => Number(note.tone !== 'warning')]);
}

/**
 * Returns what the coach should know about a rota that is ready to start. `swapNotes` are those that swaps on this
 * screen have added. They belong below the grid, so that its cells do not move between taps.
 */
export function useRotaNotes({ plan, summary, getName }: NoteSource): { planNotes: RotaNote[]; swapNotes: RotaNote[] } {
  const findings = useDiagnosis(plan);
  const notes = useMemo(() => listNotes({ plan, summary, getName }, findings), [plan, summary, getName, findings]);
  const hasSwaps = useAppStore(rotaStore, (state) => state.undoStack.length > 0);
  const [notesBeforeSwaps, setNotesBeforeSwaps] = useState(notes);
  if (!hasSwaps && notesBeforeSwaps !== notes) setNotesBeforeSwaps(notes);
  const [swapNotes, planNotes] = partition(
    notes,
    (note) => hasSwaps && !notesBeforeSwaps.some(({ kind }) => kind === note.kind),
  );
  return { planNotes, swapNotes };
}
