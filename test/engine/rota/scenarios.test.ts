import { join } from 'node:path';
import { measureRun } from '../../../benchmarks/rota/measureRun';
import { runScenario } from '../../../benchmarks/rota/runScenario';
import { readScenarios } from '../../../benchmarks/rota/scenario';

const SAMPLE_SIZE = 40;

test('reaches the solver’s spread on a sample of the benchmark scenarios', () => {
  const scenarios = readScenarios(join(__dirname, '../../../benchmarks/rota/scenarios.jsonl')).slice(0, SAMPLE_SIZE);
  const missed = scenarios.filter(
    (scenario) => measureRun(runScenario(scenario)).spread > (scenario.optimum?.spread ?? 0),
  );
  expect(missed.map((scenario) => scenario.id)).toEqual([]);
});
