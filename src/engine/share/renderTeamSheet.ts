import { clamp, compact, escape, sumBy } from 'es-toolkit';
import { getFormation, getMarkerWidthShare } from '@/engine/formations';
import { findAssignment, listChanges, type RotaChange } from '@/engine/rota/changes';
import { getPlayedMinutes } from '@/engine/rota/summary';
import type { GetPlayerName } from '@/engine/rota/types';
import { getInitials, type NamedPlayer } from '@/engine/squad/names';
import { formatHalves } from '@/utils/labels';
import { createNameLookup, describeKickOff, describeMinutes, formatChangeMinute, type SharedPlan } from './planWording';
import { renderHtmlDocument } from './renderHtmlDocument';
import { SHEET_SIZES, TEAM_SHEET_CSS } from './teamSheetCss';

// Lengths are in millimetres. Nothing can be measured before printing, so the sizes that keep the sheet on one page
// follow from the number of rows and characters.
const MAX_FONT_SIZE = 3.4;
const CHANGES_FONT_SIZES = [3.4, 3.1, 2.8, 2.5, 2.3, 2.1, 1.9, 1.7];
const MAX_ROW_HEIGHT = 8;
const MIN_ROW_HEIGHT = 2.4;
const PREFERRED_GRID_HEIGHT = 104;
const MIN_THREE_LETTER_COLUMN_WIDTH = 6;
const CHARACTER_WIDTH_IN_EM = 0.56;

interface GridLayout {
  rowHeight: number;
  height: number;
}

function getGridLayout({ players }: SharedPlan): GridLayout {
  const rowCount = players.length + 1;
  const rowHeight = clamp(PREFERRED_GRID_HEIGHT / rowCount, MIN_ROW_HEIGHT, MAX_ROW_HEIGHT);
  return { rowHeight, height: rowHeight * rowCount };
}

function renderPitch({ fixture, players, segments }: SharedPlan, getName: GetPlayerName): string {
  const formation = getFormation(fixture.formationId);
  const markers = formation.slots.map(({ x, y, position }, slotIndex) => {
    const assignment = segments[0].assignments.find((candidate) => candidate.slotIndex === slotIndex);
    const player = players.find(({ id }) => id === assignment?.playerId);
    if (!player) return '';
    const width = getMarkerWidthShare(formation, slotIndex);
    const style = `left: ${x * 100}%; top: ${(1 - y) * 100}%; width: ${width * 100}%`;
    const shirt = escape(String(player.number ?? getInitials(player.name, 2)));
    return `<div class="slot" style="${style}"><b class="${position}">${shirt}</b><p>${escape(getName(player.id))}</p></div>`;
  });
  return `<div class="pitch"><div class="circle"></div><div class="area"></div><div class="slots">${markers.join('')}</div></div>`;
}

/** Returns "Dev for Ben (DEF), Kai to GK": who replaces whom, which an assistant needs on the touchline. */
function describePairs({ substitutions, moves }: RotaChange, getName: GetPlayerName): string {
  const replacements = substitutions.map(({ onPlayerId, offPlayerId, position }) => {
    if (onPlayerId === null) return offPlayerId && `${getName(offPlayerId)} off`;
    return `${getName(onPlayerId)} ${offPlayerId === null ? 'on' : `for ${getName(offPlayerId)}`} (${position})`;
  });
  return compact([...replacements, ...moves.map((move) => `${getName(move.playerId)} to ${move.toPosition}`)]).join(
    ', ',
  );
}

/** Returns the largest font size at which `texts` fit `maxHeight`, one table row each; undefined if none is legible. */
function findChangesFontSize(texts: readonly string[], maxHeight: number): number | undefined {
  return CHANGES_FONT_SIZES.find((fontSize) => {
    const lineLength = (SHEET_SIZES.changesWidth / fontSize - 3) / CHARACTER_WIDTH_IN_EM;
    return sumBy(texts, (text) => (Math.ceil(text.length / lineLength) * 1.25 + 0.6) * fontSize + 0.3) <= maxHeight;
  });
}

function renderChanges(plan: SharedPlan, getName: GetPlayerName): string {
  const changes = listChanges(plan.segments);
  if (changes.length === 0) return '<p class="muted">No changes: the same team plays the whole match.</p>';
  const texts = changes.map((change) => describePairs(change, getName));
  const fontSize = findChangesFontSize(texts, SHEET_SIZES.contentHeight - getGridLayout(plan).height);
  if (fontSize === undefined) return '<p class="muted">Too many to list on one page. Follow the grid below.</p>';
  const rows = changes.map(
    ({ minute }, index) =>
      `<tr><th>${formatChangeMinute(plan.fixture, minute)}</th><td>${escape(texts[index])}</td></tr>`,
  );
  return `<table style="font-size: ${fontSize}mm">${rows.join('')}</table>`;
}

function renderGrid(plan: SharedPlan, getName: GetPlayerName): string {
  const { contentWidth, nameColumnWidth, totalColumnWidth } = SHEET_SIZES;
  const { rowHeight } = getGridLayout(plan);
  const columnWidth = (contentWidth - nameColumnWidth - totalColumnWidth) / plan.segments.length;
  const letterCount = columnWidth >= MIN_THREE_LETTER_COLUMN_WIDTH ? 3 : 1;
  const fontSize = Math.min(MAX_FONT_SIZE, rowHeight * 0.7, columnWidth / (letterCount === 3 ? 2.8 : 1.2));
  const headings = plan.segments.map(({ startMinute }) => `<th>${formatChangeMinute(plan.fixture, startMinute)}</th>`);

  function renderRow({ id, number }: NamedPlayer): string {
    const cells = plan.segments.map((segment) => {
      const position = findAssignment(segment.assignments, id)?.slotPosition;
      return position ? `<td class="${position}">${position.slice(0, letterCount)}</td>` : '<td></td>';
    });
    const name = `<th><span class="number">${number ?? ''}</span>${escape(getName(id))}</th>`;
    return `<tr style="height: ${rowHeight}mm">${name}${cells.join('')}<td>${getPlayedMinutes(plan.segments, id)}</td></tr>`;
  }

  return `<table class="grid" style="font-size: ${fontSize}mm">
<thead><tr style="height: ${rowHeight}mm; font-size: ${Math.min(fontSize, columnWidth / 2.2)}mm"><th style="width: ${nameColumnWidth}mm"></th>${headings.join('')}<th style="width: ${totalColumnWidth}mm">Min</th></tr></thead>
<tbody>${plan.players.map(renderRow).join('')}</tbody>
</table>`;
}

/** Returns the one-page A4 team sheet: the starting lineup on a pitch, the changes and the grid. */
export function renderTeamSheet(plan: SharedPlan): string {
  const { fixture } = plan;
  const getName = createNameLookup(plan.players);
  return renderHtmlDocument({
    title: `${plan.teamName} v ${fixture.opponent}`,
    subtitle: `${describeKickOff(fixture)} · ${formatHalves(fixture)}`,
    css: TEAM_SHEET_CSS,
    bodyHtml: `<div class="top">
<section class="lineup"><h2>Starting line-up · ${getFormation(fixture.formationId).name}</h2>${renderPitch(plan, getName)}</section>
<section class="changes"><h2>Changes</h2>${renderChanges(plan, getName)}</section>
</div>
<h2>${describeMinutes(plan.summary)} · a blank is a rest</h2>
${renderGrid(plan, getName)}`,
  });
}
