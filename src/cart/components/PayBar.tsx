import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { DockedBar } from '../../components/DockedBar';
import { Row } from '../../components/Layout';
import { openLink } from '../../components/openLink';
import { LiveText } from '../../components/LiveText';
import { Text, type TextProps } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../i18n/formatters';
import { useConfig } from '../../store/cachedQueries';
import { maxBarFontScale, minTouchSize, spacing } from '../../theme';
import type { PayBlocker, PayBlockerFix } from '../payBlocker';
import type { CartQuote } from '../useCartQuote';
import { useCheckout } from '../useCheckout';

const captionProps = {
  variant: 'caption',
  color: 'textSecondary',
  maxFontSizeMultiplier: maxBarFontScale,
} satisfies TextProps;

type Fixes = Record<PayBlockerFix, () => void>;

interface PayBarProps {
  cartQuote: CartQuote;
  blocker?: PayBlocker;
  fixes: Fixes;
}

export function PayBar({ cartQuote, blocker, fixes }: PayBarProps): ReactNode {
  const { quote, totals } = cartQuote;
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { startCheckout, isSubmitting, contactSheet } = useCheckout(cartQuote);
  return (
    <DockedBar>
      <Row gap="md" justify="space-between" style={styles.caption}>
        {blocker && <BlockerText blocker={blocker} fixes={fixes} />}
        {!blocker && quote && <TermsLink />}
        {!blocker && !quote && (
          <Text fill {...captionProps}>
            {t('cart.pay.checkingCart')}
          </Text>
        )}
        {!blocker && totals.totalCents !== undefined && (
          <Text variant="label">{formatPrice(totals.totalCents)}</Text>
        )}
      </Row>
      <Button
        label={t('cart.pay.submit')}
        disabled={blocker !== undefined}
        isBusy={isSubmitting || (!blocker && !quote)}
        onPress={() => quote && startCheckout(quote.totalCents)}
      />
      {contactSheet}
    </DockedBar>
  );
}

function BlockerText({
  blocker: { message, fix },
  fixes,
}: {
  blocker: PayBlocker;
  fixes: Fixes;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <LiveText
        fill
        {...captionProps}
        align={fix ? undefined : 'center'}
        style={styles.message}
      >
        {message}
      </LiveText>
      {fix && (
        <Touchable onPress={() => fixes[fix]()} style={styles.link}>
          <Text
            variant="bodyStrong"
            color="primaryText"
            maxFontSizeMultiplier={maxBarFontScale}
          >
            {t(`cart.pay.fix.${fix}`)}
          </Text>
        </Touchable>
      )}
    </>
  );
}

function TermsLink(): ReactNode {
  const { t } = useTranslation();
  const config = useConfig().data;
  return (
    <Touchable
      role="link"
      disabled={!config}
      onPress={() => config && openLink(config.termsUrl)}
      style={styles.link}
    >
      <Text {...captionProps}>
        {t('cart.pay.termsPrefix')}
        <Text {...captionProps} style={styles.underlined}>
          {t('cart.pay.terms')}
        </Text>
        .
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The row is as tall as a touch target, and takes that height out of the bar's padding.
  caption: { minHeight: minTouchSize, marginVertical: -spacing.sm },
  message: { paddingVertical: spacing.sm },
  link: { flexShrink: 1, minHeight: minTouchSize, justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});
