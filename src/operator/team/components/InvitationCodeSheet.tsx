import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet } from 'react-native';
import type { Invitation } from '../../../api';
import { Button } from '../../../components/Button';
import { spellCode } from '../../../components/CodeSquares';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/Toast';
import type { Disclosure } from '../../../components/useDisclosure';
import { useFormatters } from '../../../i18n/formatters';
import { colors, radii, spacing } from '../../../theme';

interface InvitationCodeSheetProps {
  sheet: Disclosure<Invitation>;
  /** Undefined for an operator's invitation. */
  branchName: string | undefined;
}

function formatInvitationCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}

export function InvitationCodeSheet({
  sheet,
  branchName,
}: InvitationCodeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const invitation = sheet.value;
  if (!invitation?.code) {
    return null;
  }
  const code = formatInvitationCode(invitation.code);
  const time = formatDayAndTime(invitation.expiresAt);

  function shareCode(): void {
    const greeting = branchName
      ? t('operator.team.staff.greeting', { branchName })
      : t('operator.team.operator.greeting');
    const message = `${greeting} ${t('operator.team.instructions', { code, time })}`;
    Share.share({ message }).catch(() =>
      showToast(t('operator.team.shareFailed'), 'danger'),
    );
  }

  return (
    <Sheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title={t('operator.team.codeTitle')}
      footer={
        <Button
          label={t('operator.team.share')}
          icon="share-outline"
          onPress={shareCode}
        />
      }
    >
      <Text color="textSecondary">{t('operator.team.codeHint')}</Text>
      <Column gap="xs" align="center" style={styles.codePanel}>
        <Text
          selectable
          variant="title"
          align="center"
          accessibilityLabel={spellCode(invitation.code)}
          role="heading"
        >
          {code}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('operator.team.validUntil', { time })}
        </Text>
      </Column>
      <Notice
        tone="warning"
        icon="eye-off-outline"
        message={t('operator.team.shownOnce')}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  codePanel: {
    paddingVertical: spacing.xl,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.primaryBorder,
    backgroundColor: colors.primaryTint,
  },
});
