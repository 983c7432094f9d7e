import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Profile } from '../../api';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useLanguage } from '../../i18n/formatters';
import { useTownName } from '../../shops/useTown';
import { useAddresses } from '../../store/cachedQueries';
import { LanguageSheet } from './LanguageSheet';
import { NotificationsRow } from './NotificationsRow';
import { SheetRow } from './SheetRow';

export function SettingsCard({
  profile,
}: {
  profile: Profile | null;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const language = useLanguage();
  const townName = useTownName();
  const addressCount = useAddresses().data?.data.length;
  return (
    <RowCard>
      <ListRow
        icon="location-outline"
        title={t('profile.town')}
        value={townName}
        onPress={() => navigation.navigate('TownPicker')}
      />
      {profile && (
        <ListRow
          icon="home-outline"
          title={t('addresses.title')}
          value={addressCount ? String(addressCount) : undefined}
          onPress={() => navigation.navigate('Addresses')}
        />
      )}
      {profile && <NotificationsRow profile={profile} />}
      <SheetRow
        icon="language-outline"
        title={t('profile.language.title')}
        value={t(`profile.language.${language}`)}
        SheetComponent={LanguageSheet}
      />
    </RowCard>
  );
}
