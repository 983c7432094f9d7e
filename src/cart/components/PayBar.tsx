import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { DockedBar } from '../../components/DockedBar';
import { Column, Row } from '../../components/Layout';
import { openLink } from '../../components/openLink';
import { LiveText } from '../../components/LiveText';
import { Text, type TextProps } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../i18n/formatters';
import { useConfig } from '../../store/cachedQueries';
import {
  maxBarFontScale,
  minTouchSize,
  spacing,
  typography,
} from '../../theme';
import type { PayBlocker, PayBlockerFix } from '../payBlocker';
import type { CartQuote } from '../useCartQuote';
import { useCheckout } from '../useCheckout';
import { DueTimeButton } from './DueTimeButton';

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
  const { quote, latestQuote, totals } = cartQuote;
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { startCheckout, isSubmitting, contactSheet } = useCheckout(cartQuote);
  return (
    <DockedBar>
      {blocker ? (
        <Row gap="md" style={styles.summary}>
          <BlockerText blocker={blocker} fixes={fixes} />
        </Row>
      ) : (
        <Row gap="sm" align="flex-start" style={styles.summary}>
          <DueTimeButton
            asapAt={latestQuote?.asapAt}
            disabled={isSubmitting}
            onPress={fixes.chooseTime}
          />
          <Column align="flex-end" style={styles.totalColumn}>
            {totals.totalCents !== undefined && (
              <Text variant="label" maxFontSizeMultiplier={maxBarFontScale}>
                {formatPrice(totals.totalCents)}
              </Text>
            )}
            {quote ? (
              <TermsLink />
            ) : (
              <Text {...captionProps} align="right">
                {t('cart.pay.checkingCart')}
              </Text>
            )}
          </Column>
        </Row>
      )}
      <Button
        label={t('cart.pay.submit')}
        maxFontScale={maxBarFontScale}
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
        <Touchable onPress={() => fixes[fix]()} style={styles.fixButton}>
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
      style={styles.termsLink}
    >
      <Text {...captionProps} align="right">
        {t('cart.pay.termsPrefix')}
        <Text {...captionProps} style={styles.underlined}>
          {t('cart.pay.terms')}
        </Text>
        {t('cart.pay.termsSuffix')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: minTouchSize, marginBottom: -spacing.xs },
  // At a large font scale the caption wraps, so that the due time keeps most of the row.
  totalColumn: { maxWidth: '45%' },
  message: { paddingVertical: spacing.xs },
  fixButton: {
    flexShrink: 1,
    minHeight: minTouchSize,
    justifyContent: 'center',
  },
  // The touch target reaches `minTouchSize` by extending over the total.
  termsLink: {
    minHeight: minTouchSize,
    marginTop: -typography.label.lineHeight,
    paddingTop: typography.label.lineHeight,
  },
  underlined: { textDecorationLine: 'underline' },
});
