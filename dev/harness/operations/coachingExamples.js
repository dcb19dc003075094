import { addDays, formatISO } from 'date-fns';

const FLAGGED_THROW_COUNT = 320;

function formatDateFromToday(dayCount) {
  return formatISO(addDays(new Date(), dayCount), { representation: 'date' });
}

/** Examples for goals, plans, arm care, feedback and reports. */
export function createCoachingExamples({ team, player, drillId }) {
  const { admin } = team;
  const dates = { startDate: formatDateFromToday(-21), endDate: formatDateFromToday(6) };
  const goal = { ...dates, scope: 'team', type: 'reps', targetReps: 50_000, participantIds: [] };
  const items = [{ drillId, targetReps: 25, weekdays: [1, 2, 3, 4, 5, 6, 7] }];
  const plan = { ...dates, name: 'Daily swings', items, playerIds: [] };
  const feedback = { body: 'Good turn' };
  const report = { reason: 'Wrong video' };

  const targetResource = ({ id }, body) => ({ caller: admin, params: { id }, body });
  const targetNewGoal = async (body) => targetResource(await admin.api.post('/goals', goal), body);
  const targetNewPlan = async (body) => targetResource(await admin.api.post('/plans', plan), body);

  async function addFeedback() {
    const session = await player.logSession();
    return { session, item: await admin.api.post(`/sessions/${session.id}/feedback`, feedback) };
  }

  return {
    list_goals: () => ({ caller: player }),
    create_goal: () => ({ caller: admin, body: goal }),
    get_goal: () => targetNewGoal(),
    replace_goal: () => targetNewGoal(goal),
    delete_goal: () => targetNewGoal(),
    async join_goal() {
      const openGoal = { ...goal, type: 'headToHead', targetReps: null, isOpen: true };
      return { ...targetResource(await admin.api.post('/goals', openGoal)), caller: player };
    },

    list_plans: () => ({ caller: admin }),
    create_plan: () => ({ caller: admin, body: plan }),
    replace_plan: () => targetNewPlan(plan),
    delete_plan: () => targetNewPlan(),
    get_plan_completion: () => targetNewPlan(),
    compute_throw_load: () => ({ caller: admin, body: { items } }),
    list_assigned_work: () => targetResource(player),

    get_team_analytics: () => ({ caller: admin }),
    list_team_arms: () => ({ caller: admin }),
    get_player_arm_care: () => targetResource(player),
    async acknowledge_flag() {
      const { id } = await team.addPlayerWithoutEmail();
      await admin.logSession({ playerId: id, drillName: 'Long toss', reps: FLAGGED_THROW_COUNT });
      const { flags } = await admin.api.get(`/players/${id}/arm-care`);
      return targetResource(flags[0]);
    },

    list_feedback: async () => targetResource((await addFeedback()).session),
    create_feedback: async () => targetResource(await player.logSession(), feedback),
    delete_feedback: async () => targetResource((await addFeedback()).item),

    list_reports: () => ({ caller: admin }),
    report_session: async () => targetResource(await player.logSession(), report),
    async dismiss_report() {
      const session = await player.logSession();
      await player.api.put(`/sessions/${session.id}/report`, report);
      const reports = await admin.api.get('/reports');
      return targetResource(reports.items.find((item) => item.session.id === session.id));
    },
  };
}
