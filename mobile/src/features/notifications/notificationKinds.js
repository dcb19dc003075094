export const NOTIFICATION_ICONS = {
  highFive: { icon: 'hand-back-right', color: 'accentText' },
  nudge: { icon: 'bullhorn', color: 'warning' },
  goalCompleted: { icon: 'flag-checkered', color: 'success' },
  armCareFlag: { icon: 'arm-flex', color: 'danger' },
  feedback: { icon: 'comment-text', color: 'throwing' },
  report: { icon: 'flag', color: 'danger' },
};

/** Returns the arguments of `navigation.navigate` that open what `notification` is about. */
export function getNotificationRoute({ kind, sessionId, playerId, goalId }, membershipId) {
  switch (kind) {
    case 'nudge':
      return playerId === membershipId
        ? ['Tabs', { screen: 'Log' }, { pop: true }]
        : ['PlayerProfile', { playerId }];
    case 'goalCompleted':
      return ['GoalDetail', { goalId }];
    case 'armCareFlag':
      return ['ArmCare', { playerId }];
    case 'report':
      return ['Reports'];
    default:
      return ['SessionDetail', { sessionId }];
  }
}
