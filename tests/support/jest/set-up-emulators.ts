import { applyEmulatorEnvironment } from '@/dev/emulators/environment';

applyEmulatorEnvironment();
