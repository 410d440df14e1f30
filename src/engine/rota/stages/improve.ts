import {
  createCatchUpGoal,
  createClosenessGoal,
  createDeficitGoal,
  createEvenGameGoal,
  createEveryonePlaysGoal,
  createFairStartGoal,
  createHardRulesGoal,
  createKeeperHandoverGoal,
  createListedPositionsGoal,
  createStrongestRestGoal,
  createStrongLineupGoal,
  createSubstitutionsGoal,
} from '../goals';
import type { Problem } from '../problem';
import type { Random } from '../random';
import { minimiseBenchSpells } from '../search/minimiseBenchSpells';
import { minimiseSpread } from '../search/minimiseSpread';
import { Search } from '../search/Search';
import type { Selection } from '../Selection';

function enforceHardRules(search: Search): void {
  const { problem, selection } = search;
  const { positionMode, abilityBalance } = problem.input.settings;
  const hardRules = createHardRulesGoal(problem, selection);
  const everyonePlays = createEveryonePlaysGoal(problem, selection);
  if (positionMode === 'keep' || abilityBalance) search.minimise(hardRules);
  const unusedCount = search.minimise(everyonePlays);
  if (unusedCount === 0 || positionMode !== 'keep') return;
  // Keep mode's exception: a player goes out of position rather than not play, so the two goals change priority.
  search.dropLatestLimit();
  search.dropLatestLimit();
  search.minimise(everyonePlays);
  search.minimise(hardRules);
}

/** Stage 5: improves `selection` in place by swaps, one goal at a time in priority order. */
export function improveSelection(problem: Problem, selection: Selection, random: Random): void {
  const { settings, players } = problem.input;
  const search = new Search(problem, selection, random);
  if (!search.hasMoves()) return;
  const hasSeason = players.some((player) => player.season);
  const hasEarlierGames = !problem.input.replan && players.some((player) => player.day);

  enforceHardRules(search);
  if (hasSeason) search.minimise(createCatchUpGoal(problem, selection));
  minimiseSpread(search);
  search.minimise(createClosenessGoal(problem, selection));
  if (hasEarlierGames) search.minimise(createEvenGameGoal(problem, selection));
  if (hasSeason) search.minimise(createDeficitGoal(problem, selection));
  if (settings.strongStart || settings.strongFinish) search.minimise(createStrongLineupGoal(problem, selection));
  if (hasSeason) search.minimise(createFairStartGoal(problem, selection));
  if (settings.abilityBalance) search.minimise(createStrongestRestGoal(selection));
  minimiseBenchSpells(search);
  if (settings.fewerChanges) search.minimise(createSubstitutionsGoal(problem, selection));
  if (settings.positionMode === 'cover') search.minimise(createListedPositionsGoal(selection));
  if (settings.keeperMode === 'everyone' && settings.positionMode !== 'rotate') {
    search.minimise(createKeeperHandoverGoal(selection));
  }
}
