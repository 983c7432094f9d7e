import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useRemoveMemberMutation,
  useRevokeInvitationMutation,
  type Invitation,
  type Member,
} from '../../../api';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { useFormatters } from '../../../i18n/formatters';
import { useAppSelector } from '../../../store/hooks';
import { selectProfile } from '../../../store/slices/sessionSlice';
import { RemoveButton } from './RemoveButton';

export function MemberRow({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const [removeMember] = useRemoveMemberMutation();
  const isOwnProfile = useAppSelector(selectProfile)?.id === member.id;
  const name = member.displayName || t('operator.team.unnamed');
  return (
    <ListRow
      icon="person-outline"
      title={isOwnProfile ? t('operator.team.ownName', { name }) : name}
      subtitle={member.email}
      trailing={
        <RemoveButton
          label={t('common.remove', { name })}
          confirmMessage={t(
            isOwnProfile
              ? 'operator.team.removeSelfMessage'
              : 'operator.team.removeMessage',
          )}
          confirmLabel={t('operator.team.remove')}
          successMessage={t('operator.team.removed', { name })}
          onRemove={() => removeMember({ id: member.id })}
        />
      }
    />
  );
}

export function InvitationRow({
  invitation,
}: {
  invitation: Invitation;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const [revokeInvitation] = useRevokeInvitationMutation();
  return (
    <ListRow
      leading={<IconCircle icon="key-outline" tone="warning" />}
      title={t('operator.team.openInvitation')}
      subtitle={t('operator.team.validUntil', {
        time: formatDayAndTime(invitation.expiresAt),
      })}
      trailing={
        <RemoveButton
          label={t('operator.team.revokeInvitation')}
          confirmMessage={t('operator.team.revokeMessage')}
          confirmLabel={t('operator.team.revoke')}
          successMessage={t('operator.team.revoked')}
          onRemove={() => revokeInvitation({ id: invitation.id })}
        />
      }
    />
  );
}
