import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { BackButton } from '../../../components/BackButton';
import { Button } from '../../../components/Button';
import { GradientHeader } from '../../../components/GradientHeader';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { ProfileButton } from '../../../profile/components/ProfileButton';
import { useBranch } from '../../../store/cachedQueries';
import { colors, minTouchSize, radii } from '../../../theme';
import { buttonRowStyles } from '../../buttonRowStyles';
import { BranchStatusLine, maxHeaderFontScale } from './BranchStatusLine';

const compactMaxWidth = 374;

export function QueueHeader({ branchId }: { branchId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isTab = useRoute().name === 'QueueTab';
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale <= compactMaxWidth;
  const { data: branch } = useBranch(branchId);
  return (
    <GradientHeader
      hasOfflineBanner={false}
      leading={!isTab && <BackButton variant="onHeader" />}
      title={
        <>
          <BranchStatusLine branch={branch} />
          <Text
            variant={isCompact || !isTab ? 'heading' : 'title'}
            role="heading"
            color="textInverse"
            numberOfLines={2}
            maxFontSizeMultiplier={maxHeaderFontScale}
          >
            {branch?.name ?? t('common.tabs.queue')}
          </Text>
        </>
      }
      actions={
        <>
          <IconButton
            icon={branch?.pausedUntil ? 'play' : 'pause'}
            variant="onHeader"
            label={t('branchControls.title')}
            onPress={() => navigation.navigate('BranchControls', { branchId })}
          />
          {isTab && <ProfileButton />}
        </>
      }
    >
      <Row wrap gap="sm" align="stretch">
        <Button
          label={t('queue.enterCode')}
          icon={isCompact ? undefined : 'keypad'}
          variant="headerPrimary"
          size="medium"
          onPress={() => navigation.navigate('Handover', { branchId })}
          style={buttonRowStyles.main}
        />
        <Button
          label={t(
            `queue.production.button.${branch?.shop.shopType ?? 'bakery'}`,
          )}
          icon={isCompact ? undefined : 'clipboard-outline'}
          variant="headerSecondary"
          size="medium"
          onPress={() => navigation.navigate('ProductionList', { branchId })}
          style={buttonRowStyles.secondary}
        />
        <Touchable
          aria-label={t('queue.search.title')}
          onPress={() => navigation.navigate('QueueSearch', { branchId })}
          style={styles.searchButton}
        >
          <Icon name="search" color="textInverse" />
        </Touchable>
      </Row>
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  searchButton: {
    width: minTouchSize,
    minHeight: minTouchSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.overlayDark,
  },
});
