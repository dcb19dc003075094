use std::collections::HashMap;

use chrono::Datelike;

use crate::prelude::*;

/// A plan with all of its revisions, oldest first. It has at least one.
pub struct Schedule {
    pub plan: plan::Model,
    revisions: Vec<Revision>,
}

pub struct Revision {
    effective_date: NaiveDate,
    /// Empty if the revision covers the whole team.
    pub player_ids: Vec<Uuid>,
    pub items: Vec<(plan_item::Model, drill::Model)>,
}

impl Revision {
    pub fn covers_player(&self, player_id: Uuid) -> bool {
        self.player_ids.is_empty() || self.player_ids.contains(&player_id)
    }
}

impl Schedule {
    pub fn latest_revision(&self) -> &Revision {
        self.revisions.last().expect("load_schedules returns only plans with a revision")
    }

    /// A player who joined after the plan was made has no work on the days before they joined.
    pub fn list_items(
        &self,
        player: &membership::Model,
        date: NaiveDate,
    ) -> impl Iterator<Item = &(plan_item::Model, drill::Model)> {
        let is_before_joining = player.created_at > self.plan.created_at
            && date < player.get_local_date(player.created_at);
        let is_in_effect =
            (self.plan.start_date..=self.plan.end_date).contains(&date) && !is_before_joining;
        let weekday = date.weekday().number_from_monday() as i32;
        let revision = self.revisions.iter().rfind(|revision| revision.effective_date <= date);
        revision
            .filter(|revision| is_in_effect && revision.covers_player(player.id))
            .into_iter()
            .flat_map(|revision| &revision.items)
            .filter(move |(item, _)| item.weekdays.contains(&weekday))
    }
}

/// Returns the team's plans that match `plan_filter`, the latest start first.
pub async fn load_schedules(
    database: &impl ConnectionTrait,
    team_id: Uuid,
    plan_filter: impl Into<Condition>,
) -> ApiResult<Vec<Schedule>> {
    let plans = plan::Entity::find()
        .filter(plan::Column::TeamId.eq(team_id))
        .filter(plan_filter.into())
        .order_by_desc(plan::Column::StartDate)
        .order_by_desc(plan::Column::CreatedAt)
        .all(database)
        .await?;
    let mut revisions =
        load_revisions(database, plans.iter().map(|plan| plan.id).collect()).await?;
    Ok(plans
        .into_iter()
        .filter_map(|plan| Some(Schedule { revisions: revisions.remove(&plan.id)?, plan }))
        .collect())
}

pub async fn load_schedule(
    database: &impl ConnectionTrait,
    team_id: Uuid,
    id: Uuid,
) -> ApiResult<Schedule> {
    load_schedules(database, team_id, plan::Column::Id.eq(id))
        .await?
        .pop()
        .ok_or_else(|| ApiError::not_found("plan"))
}

/// Whether a plan assigns the drill today or later.
pub async fn is_drill_assigned(
    database: &impl ConnectionTrait,
    caller: &CurrentMembership,
    drill_id: Uuid,
) -> ApiResult<bool> {
    let schedules =
        load_schedules(database, caller.team.id, plan::Column::EndDate.gte(caller.team_today()))
            .await?;
    Ok(schedules
        .iter()
        .flat_map(|schedule| &schedule.latest_revision().items)
        .any(|(item, _)| item.drill_id == drill_id))
}

async fn load_revisions(
    database: &impl ConnectionTrait,
    plan_ids: Vec<Uuid>,
) -> ApiResult<HashMap<Uuid, Vec<Revision>>> {
    let revisions = plan_revision::Entity::find()
        .filter(plan_revision::Column::PlanId.eq_any(plan_ids))
        .order_by_asc(plan_revision::Column::EffectiveDate)
        .all(database)
        .await?;
    let revision_ids = revisions.iter().map(|revision| revision.id).collect_vec();
    let items = plan_item::Entity::find()
        .filter(plan_item::Column::RevisionId.eq_any(revision_ids.clone()))
        .order_by_asc(plan_item::Column::SortIndex)
        .find_both_related(drill::Entity)
        .all(database)
        .await?;
    let players = plan_player::Entity::find()
        .filter(plan_player::Column::RevisionId.eq_any(revision_ids))
        .all(database)
        .await?;

    let mut items = items.into_iter().into_group_map_by(|(item, _)| item.revision_id);
    let mut player_ids =
        players.into_iter().map(|row| (row.revision_id, row.player_id)).into_group_map();
    let revisions = revisions.into_iter().map(|row| {
        let revision = Revision {
            effective_date: row.effective_date,
            player_ids: player_ids.remove(&row.id).unwrap_or_default(),
            items: items.remove(&row.id).unwrap_or_default(),
        };
        (row.plan_id, revision)
    });
    Ok(revisions.into_group_map())
}
