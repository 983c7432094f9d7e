import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { DockedBar } from '../../components/DockedBar';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useAddresses } from '../../store/cachedQueries';
import { AddressRow } from '../components/AddressRow';

export function AddressesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const addressesQuery = useAddresses();
  const addAction = {
    label: t('addresses.add'),
    icon: 'add',
    onPress: () => navigation.navigate('AddressForm', {}),
  } as const;
  return (
    <Screen>
      <ScreenHeader title={t('addresses.title')} />
      <QueryContent query={addressesQuery}>
        {({ data: addresses }) =>
          addresses.length === 0 ? (
            <EmptyState
              illustration="paper-bag"
              title={t('addresses.emptyTitle')}
              message={t('addresses.emptyMessage')}
              action={addAction}
            />
          ) : (
            <>
              <ScrollContent onRefresh={addressesQuery.refetch}>
                {addresses.map(address => (
                  <RowCard key={address.id}>
                    <AddressRow
                      address={address}
                      onPress={() =>
                        navigation.navigate('AddressForm', {
                          addressId: address.id,
                        })
                      }
                    />
                  </RowCard>
                ))}
              </ScrollContent>
              <DockedBar>
                <Button {...addAction} />
              </DockedBar>
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
