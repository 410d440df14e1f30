import { escape } from 'es-toolkit';
import type { MatchResult } from '@/types/stats';
import type { Season, Team } from '@/types/team';
import { formatStoredDate } from '@/utils/dates';
import { COMPETITION_LABELS, formatScore } from '@/utils/labels';
import { countOnTrack, type Ledger, type LedgerEntry } from '../fairness/ledger';
import { describeLedgerRules, formatDeficit, formatShare } from '../fairness/ledgerLabels';
import { renderHtmlDocument } from './renderHtmlDocument';

export interface FairnessReport {
  readonly team: Team;
  readonly season: Season;
  readonly ledger: Ledger;
  readonly matchCount: number;
  /** The calendar date of the report, in its stored form. */
  readonly date: string;
  /** Empty unless the coach added the scores. */
  readonly results: readonly MatchResult[];
}

const CSS = `
.tiles { display: flex; gap: 3mm; margin-bottom: 6mm; }
.tiles p { flex: 1; padding: 3mm 4mm; border-radius: 2mm; background: var(--fill); color: var(--muted); }
.tiles b { display: block; color: var(--ink); font-size: 20pt; line-height: 1.15; }
th, td { padding-top: 1.8mm; padding-bottom: 1.8mm; }
.name { overflow-wrap: anywhere; }
.figure { padding-left: 2.5mm; white-space: nowrap; }
.chart { width: 36mm; min-width: 30mm; }
.track { position: relative; height: 2.6mm; border-radius: 1.3mm; background: var(--line); }
.bar { height: 100%; border-radius: 1.3mm; background: var(--accent); }
.median { position: absolute; top: -1mm; bottom: -1mm; width: 0.5mm; background: var(--ink); }
.flagged .bar { background: var(--warning); }
.flagged .deficit { color: var(--warning); font-weight: 700; }
.rules { margin-top: 4mm; font-size: 9pt; break-inside: avoid; }
.results { margin-top: 7mm; }
h2 { break-after: avoid; }
`;

function renderTiles({ ledger, matchCount }: FairnessReport): string {
  const { onTrackCount, playerCount } = countOnTrack(ledger);
  return `<div class="tiles">
<p><b>${formatShare(ledger.medianShare)}</b>Median share of minutes</p>
<p><b>${matchCount}</b>${matchCount === 1 ? 'Match' : 'Matches'} played</p>
<p><b>${onTrackCount} of ${playerCount}</b>Players on track</p>
</div>`;
}

function renderPlayerRow(entry: LedgerEntry, medianShare: number): string {
  return `<tr${entry.isFlagged ? ' class="flagged"' : ''}>
<td class="name"><b>${escape(entry.player.name)}</b></td>
<td class="chart"><div class="track"><div class="bar" style="width: ${formatShare(entry.share)}"></div><div class="median" style="left: ${formatShare(medianShare)}"></div></div></td>
<td class="figure"><b>${formatShare(entry.share)}</b></td>
<td class="figure">${entry.minutes} of ${entry.possibleMinutes}</td>
<td class="figure">${entry.startCount} of ${entry.matchCount}</td>
<td class="figure">${entry.keeperMinutes}</td>
<td class="figure deficit">${entry.isFlagged ? 'Flagged: ' : ''}${formatDeficit(entry.deficitMinutes)}</td>
</tr>`;
}

/** Parents read this, so the children are listed by name rather than ranked, and former players are left out. */
function renderPlayerTable({ ledger }: FairnessReport): string {
  const rows = ledger.entries
    .filter((entry) => !entry.player.archived)
    .sort((a, b) => a.player.name.localeCompare(b.player.name))
    .map((entry) => renderPlayerRow(entry, ledger.medianShare));
  return `<h2>Share of possible minutes</h2>
<table>
<thead><tr><th>Player</th><th>Line: team median</th><th class="figure">Share</th><th class="figure">Minutes</th><th class="figure">Starts</th><th class="figure">Min in goal</th><th class="figure">Against the median</th></tr></thead>
<tbody>${rows.join('')}</tbody>
</table>`;
}

function renderResults(results: readonly MatchResult[]): string {
  if (results.length === 0) return '';
  const rows = results.map(
    (result) => `<tr>
<td>${formatStoredDate(result.kickOff, 'D MMM YYYY')}</td>
<td class="name">${escape(result.opponent)}</td>
<td>${COMPETITION_LABELS[result.competition]}</td>
<td class="figure"><b>${formatScore(result)}</b></td>
</tr>`,
  );
  return `<h2 class="results">Results</h2>
<table>
<thead><tr><th>Date</th><th>Opponent</th><th>Competition</th><th class="figure">Score</th></tr></thead>
<tbody>${rows.join('')}</tbody>
</table>`;
}

export function renderFairnessReport(report: FairnessReport): string {
  const { team, season, date, results } = report;
  const rules = `<p class="rules muted">${describeLedgerRules(team.keeperCredit)}</p>`;
  return renderHtmlDocument({
    title: `${team.name}: fair playing time`,
    subtitle: `${season.name} · as of ${formatStoredDate(date, 'D MMMM YYYY')}`,
    bodyHtml: [renderTiles(report), renderPlayerTable(report), rules, renderResults(results)].join('\n'),
    css: CSS,
  });
}
