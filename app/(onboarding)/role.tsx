export { RoleSelectScreen as default } from '@/components/profile/RoleSelectScreen';
