import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Profile, Reward } from '../../api';
import { Artwork } from '../../components/Artwork';
import { Button } from '../../components/Button';
import { GradientHeader } from '../../components/GradientHeader';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useFormatters } from '../../i18n/formatters';
import { spacing, stateIllustrations } from '../../theme';
import { findNextReward } from '../rewardRules';

interface BonusHeaderProps {
  profile: Profile | null;
  rewards: Reward[];
}

export function BonusHeader({ profile, rewards }: BonusHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useStackNavigation();
  const pointBalance = profile?.pointBalance ?? 0;
  // Without points, the header explains how to earn them.
  const nextReward =
    pointBalance > 0 ? findNextReward(rewards, pointBalance) : undefined;
  return (
    <GradientHeader>
      <Row gap="lg" align="flex-start">
        <Column fill gap="sm">
          <Column accessible>
            <Text variant="label" role="heading" color="textInverse">
              {t('bonus.balance')}
            </Text>
            <Text variant="numeral" color="textInverse">
              {formatNumber(pointBalance)}
            </Text>
          </Column>
          {nextReward && (
            <ProgressBar
              variant="onHeader"
              fraction={pointBalance / nextReward.pointCost}
            />
          )}
        </Column>
        <Artwork source={stateIllustrations['gift-box']} style={styles.gift} />
      </Row>
      <Text color="textInverse">
        {nextReward
          ? t('bonus.nextReward', {
              count: nextReward.pointCost - pointBalance,
              name: nextReward.name,
            })
          : t('bonus.rule')}
      </Text>
      {!profile && (
        <Button
          label={t('bonus.signIn')}
          variant="headerPrimary"
          size="medium"
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  gift: {
    width: '38%',
    height: 140,
    margin: -spacing.sm,
    marginBottom: -spacing.xl,
  },
});
