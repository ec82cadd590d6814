import { resolveProjectPath } from '../cli/paths';
import { runScript } from '../cli/run-script';
import { buildStrip } from '../screenshots/build-strip';

runScript(() => buildStrip(resolveProjectPath('docs/images/screens.jpg')));
