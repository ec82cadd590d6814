export { HomeScreen as default } from '@/components/projects/HomeScreen';
