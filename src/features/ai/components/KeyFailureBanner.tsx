import type { ReactElement } from 'react';

import { Banner } from '@/components';
import { useDescribeFailure } from '@/features/sync';
import { useTranslation } from '@/i18n';
import type { FailureCode } from '@/services';

interface KeyFailureBannerProps {
  failure: FailureCode;
  providerName: string;
}

export function KeyFailureBanner({ failure, providerName }: KeyFailureBannerProps): ReactElement {
  const { t } = useTranslation('ai');
  const describeFailure = useDescribeFailure();
  switch (failure) {
    case 'key_rejected':
    case 'no_credit':
    case 'provider_unavailable':
    case 'rate_limited':
    case 'offline':
      return (
        <Banner
          tone="danger"
          title={t(`failures.${failure}.title`, { providerName })}
          message={t(`failures.${failure}.message`, { providerName })}
        />
      );
    default:
      return <Banner tone="danger" message={describeFailure(failure)} />;
  }
}
