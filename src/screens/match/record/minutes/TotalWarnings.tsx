import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import type { MatchRecord } from '@/engine/match/record/MatchRecord';
import { listTotalWarnings } from '@/engine/match/record/minutesText';

export function TotalWarnings({ record }: { record: MatchRecord }): ReactElement | null {
  const warnings = listTotalWarnings(record);
  return warnings.length > 0 ? <Notice tone="warning" message={warnings.join('\n')} /> : null;
}
