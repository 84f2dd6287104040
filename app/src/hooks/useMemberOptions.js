import { useDirectory } from '../store/directoryStore';

/** Returns OptionSheet options for the active members for whom `isEligible(member)` holds. */
export function useMemberOptions(isEligible = () => true) {
  const { activeMembers, describeMember } = useDirectory();
  return activeMembers.filter(isEligible).map((member) => ({
    value: member.id,
    label: member.name,
    subtitle: describeMember(member),
    hasAvatar: true,
  }));
}
