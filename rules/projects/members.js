/** Anyone may leave. The creator removes others; once the creator is gone, every member may. */
export const canRemoveProjectMember = ({ createdBy, memberIds }, actorId, memberId) =>
  actorId === memberId || actorId === createdBy || !memberIds.includes(createdBy);
