export { RepHistoryScreen as default } from '@/components/my-proposals/RepHistoryScreen';
