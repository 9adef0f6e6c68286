export { ProposalsScreen as default } from '@/features/proposals';
