export const getSubjectLabel = ({ subject }) => subject.trim() || '(no subject)';
