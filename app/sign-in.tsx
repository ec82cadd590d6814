export { SignInLinkScreen as default } from '@/components/auth/SignInLinkScreen';
