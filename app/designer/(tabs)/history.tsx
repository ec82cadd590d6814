export { DesignerHistoryScreen as default } from '@/components/projects/DesignerHistoryScreen';
