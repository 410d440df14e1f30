import type { ReactElement } from 'react';
import type { Outcome } from '@/engine/fixtures/fixtureSummary';
import { Badge } from './ui';

const OUTCOME_BADGES = {
  won: { label: 'W', tone: 'success' },
  drawn: { label: 'D' },
  lost: { label: 'L', tone: 'danger' },
} as const;

export function OutcomeBadge({ outcome }: { outcome: Outcome }): ReactElement {
  return <Badge {...OUTCOME_BADGES[outcome]} />;
}
