import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BranchOverview } from '../../../api';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { Thumbnail } from '../../../components/Thumbnail';
import { ActiveBadge, RowDetails } from '../../components/RowDetails';

function BranchStatus({ branch }: { branch: BranchOverview }): ReactNode {
  const { t } = useTranslation();
  const [missingStep] = branch.missingSetupSteps;
  if (branch.active && missingStep) {
    return (
      <RowDetails>
        <Badge
          tone="warning"
          label={t(`operator.setup.${missingStep}.missing`)}
        />
      </RowDetails>
    );
  }
  return (
    <RowDetails
      text={
        branch.active
          ? t('operator.team.staffCount', { count: branch.staffCount })
          : undefined
      }
    >
      <ActiveBadge isActive={branch.active} />
    </RowDetails>
  );
}

interface BranchRowProps {
  branch: BranchOverview;
  subtitle?: ReactNode;
  onPress: () => void;
}

export function BranchRow({
  branch,
  subtitle = <BranchStatus branch={branch} />,
  onPress,
}: BranchRowProps): ReactNode {
  return (
    <ListRow
      title={branch.name}
      leading={
        <Thumbnail
          owner={branch}
          fallback="storefront"
          isDimmed={!branch.active}
          size={52}
        />
      }
      subtitle={subtitle}
      onPress={onPress}
    />
  );
}
