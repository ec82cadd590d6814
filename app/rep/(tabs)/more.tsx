export { MoreScreen as default } from '@/components/settings/MoreScreen';
