/** How the states of approval documents and of their steps are drawn. */
export const APPROVAL_STATE_STYLES = {
  draft: { tone: 'secondary', icon: 'pencil-outline' },
  pending: { tone: 'action', icon: 'clock-outline' },
  waiting: { tone: 'secondary', icon: 'dots-horizontal' },
  current: { tone: 'action', icon: 'clock-outline' },
  approved: { tone: 'good', icon: 'check' },
  rejected: { tone: 'danger', icon: 'close' },
  returned: { tone: 'warning', icon: 'undo-variant' },
};
