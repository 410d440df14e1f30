import type { MatchRecord } from '@/engine/match/record/MatchRecord';
import type { ResultInput, ResultSetup } from '@/engine/match/record/manualResult';
import type { RecordView } from '../useRecordView';

/** What each section of the result form receives. */
export interface ResultDraft extends Pick<RecordView, 'getName' | 'getPlayer'> {
  setup: ResultSetup;
  input: ResultInput;
  /** The record that `input` gives. */
  preview: MatchRecord;
  updateInput(update: (input: ResultInput) => ResultInput): void;
}
