import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Layout';
import { openLink } from '../../components/openLink';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useConfig } from '../../store/cachedQueries';
import { minTouchSize, spacing } from '../../theme';

export const legalPages = ['termsUrl', 'privacyUrl', 'legalNoticeUrl'] as const;

export function LegalLinks(): ReactNode {
  const { t } = useTranslation();
  const { data: config } = useConfig();
  return (
    <Row wrap justify="center" style={styles.row}>
      {config &&
        legalPages.map(page => (
          <Touchable
            key={page}
            role="link"
            onPress={() => openLink(config[page])}
            style={styles.link}
          >
            <Text variant="caption" color="textSecondary">
              {t(`auth.legal.${page}`)}
            </Text>
          </Touchable>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: minTouchSize },
  link: {
    minWidth: minTouchSize,
    minHeight: minTouchSize,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
});
