import { useDirectory } from '../store/directoryStore';

/** Returns the member's groups without their deactivated members. */
export function useMyGroups() {
  const { groups, getMember } = useDirectory();
  return groups.map((group) => ({
    ...group,
    memberIds: group.memberIds.filter((id) => getMember(id).active),
  }));
}
