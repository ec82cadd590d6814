export { SelectionsScreen as default } from '@/components/selections/SelectionsScreen';
