export { ProjectDetailScreen as default } from '@/components/projects/ProjectDetailScreen';
