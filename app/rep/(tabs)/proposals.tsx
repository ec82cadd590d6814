export { MyProposalsScreen as default } from '@/components/my-proposals/MyProposalsScreen';
