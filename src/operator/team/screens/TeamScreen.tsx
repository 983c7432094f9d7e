import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateInvitationMutation, type Invitation } from '../../../api';
import { Button, type ButtonProps } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { DockedBar } from '../../../components/DockedBar';
import { EmptyState } from '../../../components/EmptyState';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScrollContent } from '../../../components/ScrollContent';
import { Text } from '../../../components/Text';
import { showErrorToast } from '../../../components/Toast';
import { useDisclosure } from '../../../components/useDisclosure';
import type { ScreenProps } from '../../../types/navigation';
import { InvitationCodeSheet } from '../components/InvitationCodeSheet';
import { InvitationRow, MemberRow } from '../components/TeamRows';
import { useTeam } from '../useTeam';

export function TeamScreen({ route }: ScreenProps<'Team'>): ReactNode {
  const { t } = useTranslation();
  const { branchId, branchName } = route.params;
  const role = branchId ? 'staff' : 'operator';
  const teamQuery = useTeam(branchId);
  const [createInvitation, { isLoading: isInviting }] =
    useCreateInvitationMutation();
  const codeSheet = useDisclosure<Invitation>();

  async function inviteMember(): Promise<void> {
    const { data, error } = await createInvitation({
      newInvitation: { role, branchId },
    });
    if (data) {
      codeSheet.open(data);
    } else {
      showErrorToast(error);
    }
  }

  const inviteAction: ButtonProps = {
    label: t(`operator.team.${role}.invite`),
    icon: 'person-add-outline',
    isBusy: isInviting,
    onPress: inviteMember,
  };

  return (
    <Screen>
      <ScreenHeader
        title={t(`operator.team.${role}.title`)}
        subtitle={branchName}
      />
      <QueryContent query={teamQuery}>
        {({ members, invitations }) =>
          members.length + invitations.length === 0 ? (
            <EmptyState
              illustration="storefront"
              title={t('operator.team.emptyTitle')}
              message={t('operator.team.emptyMessage')}
              action={inviteAction}
            />
          ) : (
            <>
              <ScrollContent onRefresh={teamQuery.refetch}>
                <Text color="textSecondary">
                  {t(`operator.team.${role}.rights`)}
                </Text>
                <RowCard>
                  {members.map(member => (
                    <MemberRow key={member.id} member={member} />
                  ))}
                  {invitations.map(invitation => (
                    <InvitationRow
                      key={invitation.id}
                      invitation={invitation}
                    />
                  ))}
                </RowCard>
              </ScrollContent>
              <DockedBar>
                <Button {...inviteAction} />
              </DockedBar>
            </>
          )
        }
      </QueryContent>
      <InvitationCodeSheet sheet={codeSheet} branchName={branchName} />
    </Screen>
  );
}
