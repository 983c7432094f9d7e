import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { replaceCartLine } from '../../cart/replaceCartLine';
import { useAddToCart } from '../../cart/useAddToCart';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useMenu } from '../../store/cachedQueries';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCartLines, type CartBranch } from '../../store/slices/cartSlice';
import type { ScreenProps } from '../../types/navigation';
import { Configurator } from '../configurator/Configurator';
import { isSnackAvailable, type Snack } from '../configurator/selections';
import { findSnackItem } from '../menuEntries';
import { useMenuBranch } from '../useMenuBranch';

export function ConfiguratorScreen({
  route,
}: ScreenProps<'Configurator'>): ReactNode {
  const { t } = useTranslation();
  const { branchId, lineKey } = route.params;
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const branchQuery = useMenuBranch(branchId);
  const menuQuery = useMenu(branchId);
  const { addToCart, otherBranchDialog } = useAddToCart();
  const cartLines = useAppSelector(selectCartLines);
  // Saving changes the line's key while this screen is still closing.
  const [editedLine] = useState(() =>
    cartLines.find(({ key }) => key === lineKey),
  );
  const branch = branchQuery.data;
  const menu = menuQuery.data;
  const item = menu && findSnackItem(menu);

  function saveSnack(cartBranch: CartBranch, snack: Snack): void {
    // A second tap can arrive while the screen is closing.
    if (!navigation.isFocused()) {
      return;
    }
    if (editedLine) {
      const line = { ...editedLine, ...snack };
      if (dispatch(replaceCartLine(editedLine.key, line))) {
        navigation.goBack();
      }
    } else {
      addToCart(
        cartBranch,
        [{ ...snack, note: '', qty: 1 }],
        navigation.goBack,
      );
    }
  }

  if (
    !branch ||
    !menu ||
    !item ||
    !isSnackAvailable(item, menu.componentGroups)
  ) {
    return (
      <Screen>
        <ScreenHeader title={t('configurator.title')} />
        <QueryContent<unknown> query={branch ? menuQuery : branchQuery}>
          {() => (
            <EmptyState
              illustration="paper-bag-empty"
              title={t('configurator.unavailableTitle')}
              message={t('configurator.unavailableMessage')}
              action={{ label: t('common.close'), onPress: navigation.goBack }}
            />
          )}
        </QueryContent>
      </Screen>
    );
  }
  return (
    <Screen background="surface">
      <Configurator
        item={item}
        componentGroups={menu.componentGroups}
        initialComponents={editedLine?.components}
        onSubmit={components => saveSnack(branch, { item, components })}
      />
      {otherBranchDialog}
    </Screen>
  );
}
