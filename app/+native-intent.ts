export { resolveSystemPath as redirectSystemPath } from '@/utils/resolve-system-path';
