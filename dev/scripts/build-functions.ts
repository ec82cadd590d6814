import { build } from 'esbuild';

import { getFunctionsBuildOptions } from '../build/functions-bundle';
import { runScript } from '../cli/run-script';

runScript(async () => {
  await build(getFunctionsBuildOptions('functions/src/index.ts', 'functions'));
});
