import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { useDisclosure } from '../../components/useDisclosure';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useBranch } from '../../store/cachedQueries';
import { useAppSelector } from '../../store/hooks';
import {
  selectCartBranch,
  type CartBranch,
} from '../../store/slices/cartSlice';
import { selectIsOffline } from '../../store/slices/connectivitySlice';
import {
  selectIsCheckingPayment,
  selectIsSubmittingOrder,
} from '../../store/slices/paymentSlice';
import { selectIsSignedIn } from '../../store/slices/sessionSlice';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import { AddressSheet } from '../components/AddressSheet';
import { CartLines } from '../components/CartLines';
import { CartSummary } from '../components/CartSummary';
import { ClearCartButton } from '../components/ClearCartButton';
import { FulfillmentCard } from '../components/FulfillmentCard';
import { PayBar } from '../components/PayBar';
import { PaymentMethodPicker } from '../components/PaymentMethodPicker';
import { SlotSheet } from '../components/SlotSheet';
import { findPayBlocker } from '../payBlocker';
import { useCartQuote } from '../useCartQuote';
import { useDeliveryAddress } from '../useDeliveryAddress';

export function CartScreen({ route }: ScreenProps<'Cart'>): ReactNode {
  const cartBranch = useAppSelector(selectCartBranch);
  return (
    <Screen>
      {cartBranch ? (
        <FilledCart
          cartBranch={cartBranch}
          missingNames={route.params?.missingNames ?? []}
        />
      ) : (
        <EmptyCart />
      )}
    </Screen>
  );
}

function EmptyCart(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <>
      <ScreenHeader title={t('cart.title')} />
      <EmptyState
        illustration="paper-bag-empty"
        title={t('cart.empty.title')}
        message={t('cart.empty.message')}
        action={{ label: t('cart.empty.action'), onPress: navigation.goBack }}
      />
    </>
  );
}

interface FilledCartProps {
  cartBranch: CartBranch;
  missingNames: string[];
}

function FilledCart({ cartBranch, missingNames }: FilledCartProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isOffline = useAppSelector(selectIsOffline);
  const isSignedIn = useAppSelector(selectIsSignedIn);
  // Without a session the payment cannot be checked, so Pay must stay enabled to offer sign-in.
  const isCheckingPayment =
    useAppSelector(selectIsCheckingPayment) && isSignedIn;
  // A change during the submission would not be part of the order that is paid.
  const isSubmitting = useAppSelector(selectIsSubmittingOrder);
  const branch = useBranch(cartBranch.id).data;
  const { address, addAddress } = useDeliveryAddress(branch);
  const cartQuote = useCartQuote(cartBranch.id, address?.id);
  const slotSheet = useDisclosure();
  const addressSheet = useDisclosure();
  const isReadOnly = isOffline || isCheckingPayment;
  const chooseAddress = isSignedIn
    ? addressSheet.open
    : () => navigation.navigate('SignIn');

  return (
    <>
      <ScreenHeader
        title={t('cart.title')}
        subtitle={
          branch ? `${branch.name} · ${branch.street}` : cartBranch.name
        }
        trailing={!isReadOnly && <ClearCartButton disabled={isSubmitting} />}
      />
      <ScrollContent
        style={isSubmitting && styles.disabled}
        contentContainerStyle={styles.content}
      >
        {isCheckingPayment && (
          <Notice
            tone="info"
            icon="hourglass"
            message={t('payment.checking.delayed')}
          />
        )}
        {missingNames.length > 0 && (
          <Notice
            tone="warning"
            message={t('orders.reorder.missing', {
              names: missingNames.join(', '),
            })}
          />
        )}
        <CartLines branchId={cartBranch.id} isReadOnly={isReadOnly} />
        {!isReadOnly && (
          <>
            <FulfillmentCard
              offersDelivery={branch?.offersDelivery ?? false}
              address={address}
              quote={cartQuote.latestQuote}
              onChooseTime={slotSheet.open}
              onChooseAddress={chooseAddress}
            />
            <PaymentMethodPicker />
          </>
        )}
        <CartSummary
          totals={cartQuote.totals}
          points={isReadOnly ? undefined : cartQuote.points}
        />
        {!isReadOnly && (
          <>
            <Button
              label={t('cart.addMore')}
              icon="add"
              variant="link"
              size="medium"
              onPress={() =>
                navigation.popTo('Menu', { branchId: cartBranch.id })
              }
            />
            <Text variant="caption" color="textSecondary" align="center">
              {t('cart.lineHint')}
            </Text>
          </>
        )}
      </ScrollContent>
      <PayBar
        cartQuote={cartQuote}
        blocker={findPayBlocker({ ...cartQuote, isOffline, isCheckingPayment })}
        fixes={{
          retry: cartQuote.refreshQuote,
          chooseTime: slotSheet.open,
          chooseAddress,
        }}
      />
      <SlotSheet
        request={cartQuote.request}
        isOpen={slotSheet.isOpen}
        onClose={slotSheet.close}
      />
      <AddressSheet
        branch={branch}
        selectedId={address?.id}
        isOpen={addressSheet.isOpen}
        onAdd={addAddress}
        onClose={addressSheet.close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md },
  disabled: { pointerEvents: 'none' },
});
