import { writeFileSync } from 'node:fs';
import { createRenderPlanCases } from '../../test/fixtures/createRenderPlanCases';

// One case a line keeps the file small and its diffs local.
const lines = createRenderPlanCases().map(testCase => JSON.stringify(testCase));
writeFileSync(
  'test/fixtures/renderPlanCases.json',
  `[\n${lines.join(',\n')}\n]\n`,
);
