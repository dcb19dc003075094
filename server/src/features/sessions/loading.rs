//! Loads sessions with everything that their responses show, in a fixed number of statements.

use std::collections::HashMap;

use sea_orm::DbErr;

use super::queries::select_session;
use super::responses::{FeedMilestone, FeedPersonalBest, HighFiveGiver, Session, SessionSummary};
use crate::domain::milestone::find_kind_index;
use crate::features::players::MemberName;
use crate::prelude::*;

#[derive(DerivePartialModel)]
#[sea_orm(entity = "session::Entity")]
struct SessionRow {
    #[sea_orm(nested)]
    session: session::Model,
    #[sea_orm(nested(prefix = "player_"), alias = "player")]
    player: MemberName,
    #[sea_orm(nested(prefix = "author_"), alias = "author")]
    author: MemberName,
    #[sea_orm(nested)]
    drill: DrillLabel,
    #[sea_orm(from_expr = "equipment::Column::Label")]
    equipment_label: Option<String>,
}

#[derive(DerivePartialModel)]
#[sea_orm(entity = "drill::Entity")]
struct DrillLabel {
    name: String,
    category: Category,
}

#[derive(DerivePartialModel)]
#[sea_orm(entity = "high_five::Entity")]
struct HighFiveRow {
    session_id: Uuid,
    #[sea_orm(nested)]
    giver: MemberName,
}

/// The rows that belong to a set of sessions, by session id.
struct SessionChildren {
    media: HashMap<Option<Uuid>, Vec<media::Model>>,
    high_fives: HashMap<Uuid, Vec<HighFiveRow>>,
    personal_bests: HashMap<Uuid, Vec<FeedPersonalBest>>,
    milestones: HashMap<Uuid, Vec<FeedMilestone>>,
}

pub async fn load_session(
    database: &impl ConnectionTrait,
    caller: &CurrentMembership,
    id: Uuid,
) -> ApiResult<Session> {
    let mut sessions = load_sessions(database, caller, select_session(caller.team.id, id)).await?;
    sessions.pop().ok_or_else(|| ApiError::not_found("session"))
}

pub async fn load_summaries(
    database: &impl ConnectionTrait,
    caller: &CurrentMembership,
    query: Select<session::Entity>,
) -> ApiResult<Vec<SessionSummary>> {
    let sessions = load_sessions(database, caller, query).await?;
    Ok(sessions.into_iter().map(|session| session.summary).collect())
}

pub async fn load_sessions(
    database: &impl ConnectionTrait,
    caller: &CurrentMembership,
    query: Select<session::Entity>,
) -> ApiResult<Vec<Session>> {
    let rows: Vec<SessionRow> = query
        .join_as(JoinType::InnerJoin, session::Relation::Player.def(), "player")
        .join_as(JoinType::InnerJoin, session::Relation::LoggedBy.def(), "author")
        .inner_join(drill::Entity)
        .left_join(equipment::Entity)
        .into_partial_model()
        .all(database)
        .await?;
    let mut children =
        load_children(database, rows.iter().map(|row| row.session.id).collect()).await?;
    Ok(rows.into_iter().map(|row| build_session(row, &mut children, caller.id)).collect())
}

async fn load_children(
    database: &impl ConnectionTrait,
    ids: Vec<Uuid>,
) -> Result<SessionChildren, DbErr> {
    let media = media::Entity::find()
        .filter(media::Column::SessionId.eq_any(ids.clone()))
        .order_by_asc(media::Column::CreatedAt);
    let high_fives = high_five::Entity::find()
        .inner_join(membership::Entity)
        .filter(high_five::Column::SessionId.eq_any(ids.clone()))
        .order_by_asc(high_five::Column::CreatedAt)
        .into_partial_model::<HighFiveRow>();
    let personal_bests = personal_best::Entity::find()
        .filter(personal_best::Column::SessionId.eq_any(ids.clone()))
        .filter(personal_best::Column::PreviousValue.is_not_null())
        .order_by_asc(personal_best::Column::Metric)
        .into_partial_model::<FeedPersonalBest>();
    let milestones = milestone::Entity::find()
        .filter(milestone::Column::SessionId.eq_any(ids))
        .into_partial_model::<FeedMilestone>();

    let (media, high_fives, personal_bests, mut milestones) = tokio::try_join!(
        media.all(database),
        high_fives.all(database),
        personal_bests.all(database),
        milestones.all(database)
    )?;
    milestones.sort_by_cached_key(|milestone| find_kind_index(&milestone.kind));
    Ok(SessionChildren {
        media: media.into_iter().into_group_map_by(|item| item.session_id),
        high_fives: high_fives.into_iter().into_group_map_by(|row| row.session_id),
        personal_bests: personal_bests.into_iter().into_group_map_by(|best| best.session_id),
        milestones: milestones.into_iter().into_group_map_by(|milestone| milestone.session_id),
    })
}

fn build_session(row: SessionRow, children: &mut SessionChildren, caller_id: Uuid) -> Session {
    let session = row.session;
    let media = children.media.remove(&Some(session.id)).unwrap_or_default();
    let media_ids = media.iter().map(|item| item.id).collect();
    let high_fives = children
        .high_fives
        .remove(&session.id)
        .into_iter()
        .flatten()
        .map(|row| HighFiveGiver {
            membership_id: row.giver.id,
            jersey_number: row.giver.visible_jersey_number(),
            display_name: row.giver.into_visible_name(),
        })
        .collect_vec();
    let other_givers = high_fives.iter().filter(|giver| giver.membership_id != caller_id);

    let summary = SessionSummary {
        id: session.id,
        receipt_sequence: session.receipt_sequence,
        player: row.player.into(),
        logged_by: session.logged_by,
        logged_by_name: (session.logged_by != session.player_id)
            .then(|| row.author.into_visible_name()),
        drill_id: session.drill_id,
        drill_name: row.drill.name,
        category: row.drill.category,
        reps: session.reps,
        exit_velo_mph: session.exit_velo_mph,
        throw_velo_mph: session.throw_velo_mph,
        distance_ft: session.distance_ft,
        rep_time_sec: session.rep_time_sec,
        performed_at: session.performed_at,
        local_date: session.local_date,
        created_at: session.created_at,
        media: media.into_iter().map(Into::into).collect(),
        high_five_count: high_fives.len(),
        has_high_fived: high_fives.iter().any(|giver| giver.membership_id == caller_id),
        high_five_names: other_givers.take(2).map(|giver| giver.display_name.clone()).collect(),
        personal_bests: children.personal_bests.remove(&session.id).unwrap_or_default(),
        milestones: children.milestones.remove(&session.id).unwrap_or_default(),
    };
    Session {
        summary,
        team_id: session.team_id,
        time_zone: session.time_zone,
        notes: session.notes,
        equipment_id: session.equipment_id,
        equipment_label: row.equipment_label,
        media_ids,
        high_fives,
    }
}
