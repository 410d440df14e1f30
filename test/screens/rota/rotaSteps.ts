import { screen } from '@testing-library/react-native';
import { buildFixture, buildSquad, type SeedData } from '../../builders';
import { renderApp, type RenderedApp } from '../../renderApp';

// Queries by role take seconds on a tree with a hundred grid cells, so these steps use labels and text.

export async function pressLabel({ user }: RenderedApp, label: string): Promise<void> {
  await user.press(await screen.findByLabelText(label));
}

export async function pressText({ user }: RenderedApp, text: string): Promise<void> {
  await user.press(await screen.findByText(text));
}

export async function chooseOption({ user }: RenderedApp, name: string): Promise<void> {
  await user.press(await screen.findByRole('radio', { name }));
}

/** Leads from the Fixtures tab to the next match's rota settings. */
export async function openSettingsFromFixtures(app: RenderedApp): Promise<void> {
  await pressLabel(app, 'Plan rota');
  await screen.findByText('Who’s playing?');
  await pressLabel(app, 'Plan rota');
  await screen.findByText('Generate');
}

/** Launches the app, by default with ten players and a 7v7 match of 2 x 25 minutes, and opens the rota settings. */
export async function openRotaSettings(seed: SeedData = {}): Promise<RenderedApp> {
  const app = await renderApp({ players: buildSquad(10), fixtures: [buildFixture()], ...seed });
  await openSettingsFromFixtures(app);
  return app;
}

export async function generateRota(app: RenderedApp): Promise<void> {
  await pressLabel(app, 'Generate');
  await screen.findByText('Try another');
}

export async function openRotaPreview(seed?: SeedData): Promise<RenderedApp> {
  const app = await openRotaSettings(seed);
  await generateRota(app);
  return app;
}

export interface VisibleCell {
  label: string;
  name: string;
  minute: number;
  /** "Goalkeeper", "Defence", "Midfield", "Forward", "bench" or "away". */
  content: string;
}

const CELL_PATTERN = /^(.+), minute (\d+): (.+)$/;
const TOTAL_PATTERN = /^(.+) plays (\d+) min$/;

function listLabelMatches(pattern: RegExp): string[][] {
  return screen
    .getAllByLabelText(pattern)
    .map((element) => [...(pattern.exec(element.props['aria-label'] ?? element.props.accessibilityLabel) ?? [])]);
}

export function listCells(): VisibleCell[] {
  return listLabelMatches(CELL_PATTERN).map(([label, name, minute, content]) => ({
    label,
    name,
    minute: Number(minute),
    content,
  }));
}

/** Reads the grid's total column. */
export function getMinutesByName(): Record<string, number> {
  return Object.fromEntries(listLabelMatches(TOTAL_PATTERN).map(([, name, minutes]) => [name, Number(minutes)]));
}

export function findStartingCell(content: string): VisibleCell {
  const cell = listCells().find((candidate) => candidate.minute === 0 && candidate.content === content);
  if (!cell) throw new Error(`No cell at minute 0 has content ${content}`);
  return cell;
}

/** Taps a kick-off cell of each content and returns the two players' names. */
export async function swapStartingCells(app: RenderedApp, contents: [string, string]): Promise<string[]> {
  const cells = contents.map(findStartingCell);
  for (const { label } of cells) await app.user.press(screen.getByLabelText(label));
  return cells.map((cell) => cell.name);
}
