export { CreateAccountScreen as default } from '@/components/auth/CreateAccountScreen';
