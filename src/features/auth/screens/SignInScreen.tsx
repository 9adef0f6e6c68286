import type { ReactElement } from 'react';

import type { SessionEndReason } from '@/services';

import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';
import { useSignInViewModel } from '../hooks/useSignInViewModel';

interface SignInScreenProps {
  signOutReason: SessionEndReason | null;
}

export function SignInScreen({ signOutReason }: SignInScreenProps): ReactElement {
  const viewModel = useSignInViewModel();
  return viewModel.codeSentAt === null ? (
    <EmailStep viewModel={viewModel} signOutReason={signOutReason} />
  ) : (
    <CodeStep viewModel={viewModel} codeSentAt={viewModel.codeSentAt} />
  );
}
