export { ProposalDetailScreen as default } from '@/components/proposals/ProposalDetailScreen';
