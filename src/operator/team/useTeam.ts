import {
  useListInvitationsQuery,
  useListMembersQuery,
  type Invitation,
  type Member,
  type QueryState,
} from '../../api';

interface Team {
  members: Member[];
  invitations: Invitation[];
}

/** Returns a branch's staff and open invitations, or the operators' without `branchId`. */
export function useTeam(branchId: string | undefined): QueryState<Team> {
  const members = useListMembersQuery({ branchId });
  const invitations = useListInvitationsQuery({ branchId });
  return {
    data: members.data &&
      invitations.data && {
        members: members.data.data,
        invitations: invitations.data.data,
      },
    error: members.error ?? invitations.error,
    isFetching: members.isFetching || invitations.isFetching,
    refetch: () => Promise.all([members.refetch(), invitations.refetch()]),
  };
}
