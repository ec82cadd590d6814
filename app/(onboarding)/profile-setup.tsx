export { ProfileSetupScreen as default } from '@/components/profile/ProfileSetupScreen';
