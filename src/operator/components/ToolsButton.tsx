import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionSheet } from '../../components/ActionSheet';
import { CountBadge, countBadgeStyles } from '../../components/CountBadge';
import { IconButton } from '../../components/IconButton';
import { useDisclosure } from '../../components/useDisclosure';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useIncidents } from '../support/useIncidents';

/** Opens support, the settlement and the operator team, and counts the open incidents. */
export function ToolsButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const sheet = useDisclosure();
  const { incidents, hasNextPage } = useIncidents();
  const hasIncidents = incidents.length > 0;
  const title = t('operator.tools');
  const incidentText = t(
    hasNextPage ? 'support.incidentLowerBound' : 'support.incidentCount',
    { count: incidents.length },
  );

  return (
    <View>
      <IconButton
        icon="briefcase-outline"
        variant="onHeader"
        label={hasIncidents ? `${title}, ${incidentText}` : title}
        onPress={sheet.open}
      />
      {hasIncidents && (
        <CountBadge
          count={incidents.length}
          isLowerBound={hasNextPage}
          variant="light"
          style={countBadgeStyles.corner}
        />
      )}
      <ActionSheet
        sheet={sheet}
        title={title}
        actions={[
          {
            icon: 'help-buoy-outline',
            title: t('support.title'),
            subtitle: hasIncidents ? incidentText : t('support.summary'),
            onPress: () => navigation.navigate('Support'),
          },
          {
            icon: 'stats-chart-outline',
            title: t('settlement.title'),
            subtitle: t('settlement.summary'),
            onPress: () => navigation.navigate('Settlement'),
          },
          {
            icon: 'people-outline',
            title: t('operator.team.operator.title'),
            subtitle: t('operator.team.summary'),
            onPress: () => navigation.navigate('Team', {}),
          },
        ]}
      />
    </View>
  );
}
