import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/v2/options';

import { createFunctions } from './create-functions';
import { createReleaseBindings, SECRET_NAMES } from './release/release-bindings';

setGlobalOptions({ secrets: SECRET_NAMES });

module.exports = createFunctions(initializeApp(), () => createReleaseBindings(process.env));
