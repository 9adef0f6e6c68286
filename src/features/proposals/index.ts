export { usePendingProposals } from './hooks/useProposals';
export { ProposalsScreen } from './screens/ProposalsScreen';
