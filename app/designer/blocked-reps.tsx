export { BlockedRepsScreen as default } from '@/components/blocks/BlockedRepsScreen';
