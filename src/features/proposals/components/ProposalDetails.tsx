import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { Fragment, type ReactElement } from 'react';

import { Banner, Divider, useMaskAmounts } from '@/components';
import { Box, GUTTER, Text } from '@/design-system';
import { ChangePreview } from '@/features/changes';
import type { Proposal } from '@/generated/api';
import { useTranslation } from '@/i18n';

import type { Conflict } from '../findProposalConflict';

interface ProposalDetailsProps {
  proposal: Proposal;
  /** The conflict of each change, by index. */
  conflicts?: readonly (Conflict | null)[];
}

/** The idea and the changes of a proposal. The changes span the full width of the parent card. */
export function ProposalDetails({ proposal, conflicts }: ProposalDetailsProps): ReactElement {
  const { t } = useTranslation('proposals');
  const maskAmounts = useMaskAmounts();
  const { idea, changes } = proposal;
  return (
    <>
      {idea ? (
        <Banner tone="violet" icon={Lightbulb} title={t('idea')} message={maskAmounts(idea)} />
      ) : null}
      <Box style={{ marginHorizontal: -GUTTER }}>
        {changes.map((change, index) => {
          const conflict = conflicts?.[index];
          return (
            <Fragment key={change.record.id}>
              <Divider inset={index === 0 ? 0 : GUTTER} />
              <ChangePreview change={change} relatedChanges={changes}>
                {conflict && (
                  <Text variant="small" weight="medium" color="warning">
                    {t(`conflicts.${conflict}`)}
                  </Text>
                )}
              </ChangePreview>
            </Fragment>
          );
        })}
        <Divider />
      </Box>
    </>
  );
}
