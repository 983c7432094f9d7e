import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Profile } from '../../api';
import { BackButton } from '../../components/BackButton';
import { Card } from '../../components/Card';
import { GradientHeader } from '../../components/GradientHeader';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useDisclosure } from '../../components/useDisclosure';
import { useIsTextLarge } from '../../components/useIsTextLarge';
import { useFormatters } from '../../i18n/formatters';
import { useFavorites } from '../../store/cachedQueries';
import { colors, radii, spacing } from '../../theme';
import { ContactSheet } from './ContactSheet';

const statsOverlap = 36;
/** Keeps the three statistics in one row. */
const maxLabelScale = 1.4;

export function ProfileHeader({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const contactSheet = useDisclosure();
  const isTab = useRoute().name === 'ProfileTab';
  const favoriteCount = useFavorites().data?.data.length;
  return (
    <>
      <GradientHeader style={styles.header}>
        <Row gap="md">
          {isTab ? (
            <Avatar name={profile.displayName} />
          ) : (
            <BackButton variant="onHeader" />
          )}
          <Column fill>
            <Text
              variant="title"
              role="heading"
              color="textInverse"
              numberOfLines={2}
            >
              {profile.displayName || t('profile.unnamed')}
            </Text>
            {profile.email !== undefined && (
              <Text color="textInverse" numberOfLines={1}>
                {profile.email}
              </Text>
            )}
          </Column>
          <IconButton
            icon="create-outline"
            variant="onHeader"
            label={t('profile.contact.edit')}
            onPress={contactSheet.open}
          />
        </Row>
      </GradientHeader>
      <Card padding="md" style={styles.stats}>
        <Statistic
          value={profile.orderCount}
          label={t('profile.stats.orders')}
        />
        <Statistic
          value={profile.pointBalance}
          label={t('profile.stats.points')}
        />
        <Statistic value={favoriteCount} label={t('profile.stats.favorites')} />
      </Card>
      <ContactSheet
        isOpen={contactSheet.isOpen}
        onClose={contactSheet.close}
        onSaved={() => showToast(t('common.saved'))}
      />
    </>
  );
}

function Avatar({ name }: { name: string }): ReactNode {
  const [initial] = [...name];
  return (
    <Column aria-hidden align="center" justify="center" style={styles.avatar}>
      {initial ? (
        <Text variant="title" color="primaryFill">
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="person" size={28} color="primaryFill" />
      )}
    </Column>
  );
}

function Statistic({
  value,
  label,
}: {
  value?: number;
  label: string;
}): ReactNode {
  const { formatNumber } = useFormatters();
  const isTextLarge = useIsTextLarge();
  return (
    <Column
      accessible
      align="center"
      style={[styles.statistic, !isTextLarge && styles.equalWidth]}
    >
      <Text variant="title" color="primary">
        {value === undefined ? '–' : formatNumber(value)}
      </Text>
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={maxLabelScale}
      >
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.lg + statsOverlap },
  avatar: {
    width: 64,
    height: 64,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  stats: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: -statsOverlap,
    marginHorizontal: spacing.lg,
  },
  statistic: { flexGrow: 1, minWidth: 84 },
  equalWidth: { flexBasis: 0 },
});
