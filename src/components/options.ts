import { range } from 'es-toolkit';
import { COMPETITIONS, type Competition } from '@/types/fixture';
import { COMPETITION_LABELS, getFormatLabel } from '@/utils/labels';
import type { Option } from './ui';

export const FORMAT_OPTIONS: readonly Option<number>[] = range(3, 12).map((format) => ({
  value: format,
  label: getFormatLabel(format),
}));

export const COMPETITION_OPTIONS: readonly Option<Competition>[] = COMPETITIONS.map((competition) => ({
  value: competition,
  label: COMPETITION_LABELS[competition],
}));

/** A null value selects every competition. */
export const COMPETITION_FILTER_OPTIONS: readonly Option<Competition | null>[] = [
  { value: null, label: 'All' },
  ...COMPETITION_OPTIONS,
];
