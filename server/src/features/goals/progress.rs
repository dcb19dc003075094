use std::cmp::Reverse;
use std::collections::HashMap;

use sea_orm::sea_query::Query;

use crate::domain::calendar::DateRange;
use crate::domain::goal::{GoalPace, GoalProgress, GoalStatus};
use crate::features::drills::queries::is_in_catalog;
use crate::features::players::{MemberName, PlayerIdentity};
use crate::features::roster::queries::MemberOrder;
use crate::prelude::*;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Goal {
    pub id: Uuid,
    team_id: Uuid,
    title: Option<String>,
    pub scope: GoalScope,
    #[serde(rename = "type")]
    pub goal_type: GoalType,
    pub target_reps: Option<i32>,
    category: Option<Category>,
    pub participant_ids: Vec<Uuid>,
    pub is_open: bool,
    start_date: NaiveDate,
    end_date: NaiveDate,
    progress_reps: i64,
    pub status: GoalStatus,
    /// True after the end date.
    pub is_finished: bool,
    /// Includes today.
    days_left: i64,
    pace: Option<GoalPace>,
    /// The leaders of a finished head-to-head; more than one is a tie.
    winner_ids: Vec<Uuid>,
    /// The largest first.
    pub contributions: Vec<Contribution>,
}

#[derive(Serialize, ToSchema)]
pub struct Contribution {
    #[serde(flatten)]
    pub player: PlayerIdentity,
    reps: i64,
}

/// Returns the team's goals that match `goal_filter`, by end date.
pub async fn load_goals(
    database: &impl ConnectionTrait,
    team_id: Uuid,
    today: NaiveDate,
    goal_filter: impl Into<Condition>,
) -> ApiResult<Vec<Goal>> {
    let goals = goal::Entity::find()
        .filter(goal::Column::TeamId.eq(team_id))
        .filter(goal_filter.into())
        .order_by_asc(goal::Column::EndDate)
        .order_by_asc(goal::Column::CreatedAt)
        .all(database)
        .await?;
    if goals.is_empty() {
        return Ok(Vec::new());
    }
    let goal_ids = goals.iter().map(|goal| goal.id).collect_vec();
    let participants = goal_participant::Entity::find()
        .filter(goal_participant::Column::GoalId.eq_any(goal_ids.clone()))
        .all(database)
        .await?;
    let mut participant_ids =
        participants.into_iter().map(|row| (row.goal_id, row.player_id)).into_group_map();
    let members = membership::Entity::find()
        .filter(membership::Column::TeamId.eq(team_id))
        .order_by_member_name()
        .into_partial_model::<MemberName>()
        .all(database)
        .await?;
    let members = members.into_iter().map(PlayerIdentity::from).collect_vec();
    let reps = sum_reps_by_goal_and_player(database, team_id, goal_ids).await?;

    let goals = goals.into_iter().map(|goal| {
        let participant_ids = participant_ids.remove(&goal.id).unwrap_or_default();
        let contributions = list_contributions(&goal, &participant_ids, &members, &reps);
        build_goal(goal, participant_ids, contributions, today)
    });
    Ok(goals.collect())
}

/// Sums every player's sessions within each goal's dates and category.
async fn sum_reps_by_goal_and_player(
    database: &impl ConnectionTrait,
    team_id: Uuid,
    goal_ids: Vec<Uuid>,
) -> ApiResult<HashMap<(Uuid, Uuid), i64>> {
    use sea_orm::ExprTrait;

    let is_in_goal = session::Column::TeamId.into_expr().eq(goal::Column::TeamId.into_expr()).and(
        session::Column::LocalDate
            .into_expr()
            .between(goal::Column::StartDate.into_expr(), goal::Column::EndDate.into_expr()),
    );
    let has_category = goal::Column::Category
        .is_null()
        .or(goal::Column::Category.into_expr().eq(drill::Column::Category.into_expr()));
    let keys = [goal::Column::Id.into_expr(), session::Column::PlayerId.into_expr()];
    let query = Query::select()
        .exprs(keys.clone())
        .expr(session::Column::Reps.sum())
        .from(goal::Entity)
        .inner_join(session::Entity, is_in_goal)
        .inner_join(drill::Entity, session::Relation::Drill.def())
        .and_where(goal::Column::Id.eq_any(goal_ids))
        .and_where(has_category)
        // Changes no result, and keeps PostgreSQL from reading every team's drills.
        .and_where(is_in_catalog(team_id).into())
        .add_group_by(keys)
        .to_owned();

    let rows = database.query_all(&query).await?;
    rows.iter()
        .map(|row| {
            let (goal_id, player_id, reps) = row.try_get_many_by_index()?;
            Ok(((goal_id, player_id), reps))
        })
        .collect()
}

/// A whole-team goal lists every active player, and the former players who contributed.
fn list_contributions(
    goal: &goal::Model,
    participant_ids: &[Uuid],
    members: &[PlayerIdentity],
    reps_by_goal_and_player: &HashMap<(Uuid, Uuid), i64>,
) -> Vec<Contribution> {
    let covers_whole_team = participant_ids.is_empty() && goal.goal_type != GoalType::HeadToHead;
    let contributions = members.iter().filter_map(|player| {
        let reps = reps_by_goal_and_player.get(&(goal.id, player.player_id)).copied().unwrap_or(0);
        let is_listed = if covers_whole_team {
            !player.is_former_player || reps > 0
        } else {
            participant_ids.contains(&player.player_id)
        };
        is_listed.then(|| Contribution { player: player.clone(), reps })
    });
    contributions.sorted_by_key(|contribution| Reverse(contribution.reps)).collect()
}

fn build_goal(
    goal: goal::Model,
    participant_ids: Vec<Uuid>,
    contributions: Vec<Contribution>,
    today: NaiveDate,
) -> Goal {
    let progress = GoalProgress {
        target_reps: goal.target_reps.map(i64::from),
        progress_reps: contributions.iter().map(|contribution| contribution.reps).sum(),
        dates: DateRange { start: goal.start_date, end: goal.end_date },
        today,
    };
    let reps_by_player =
        contributions.iter().map(|contribution| (contribution.player.player_id, contribution.reps));
    Goal {
        id: goal.id,
        team_id: goal.team_id,
        title: goal.title,
        scope: goal.scope,
        goal_type: goal.goal_type,
        target_reps: goal.target_reps,
        category: goal.category,
        participant_ids,
        is_open: goal.is_open,
        start_date: goal.start_date,
        end_date: goal.end_date,
        progress_reps: progress.progress_reps,
        status: progress.compute_status(),
        is_finished: progress.is_finished(),
        days_left: progress.count_days_left(),
        pace: progress.compute_pace(),
        winner_ids: progress.find_winner_ids(reps_by_player),
        contributions,
    }
}
