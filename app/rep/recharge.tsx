export { RechargeScreen as default } from '@/components/wallet/RechargeScreen';
