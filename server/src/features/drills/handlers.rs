use sea_orm::DbErr;
use sea_orm::sea_query::LockType;

use super::queries::{find_editable_drill, select_catalog};
use super::types::{Drill, DrillChanges, NewDrill};
use crate::features::plans::is_drill_assigned;
use crate::features::progress::recompute_player_progress;
use crate::http::fields::set_if_present;
use crate::prelude::*;

const DEFAULT_REPS: i32 = 25;

/// List the drills that the caller may see, archived ones included
#[utoipa::path(get, path = "/drills",
    responses((status = 200, description = "The drills, by name", body = List<Drill>)))]
pub async fn list_drills(
    State(state): State<AppState>,
    caller: CurrentMembership,
) -> ApiResult<Json<List<Drill>>> {
    let rows = select_catalog(caller.team.id)
        .join_rev(JoinType::LeftJoin, media::Relation::Drill.def())
        .order_by_asc(drill::Column::Name)
        .select_also(media::Entity)
        .all(&state.database)
        .await?;
    let visible_rows = rows.into_iter().filter(|(drill, _)| caller.can_view_drill(drill));
    Ok(Json(visible_rows.map(|(drill, video)| Drill::new(drill, video)).collect()))
}

/// Create a team drill
#[utoipa::path(post, path = "/drills", request_body = NewDrill,
    responses((status = 201, description = "The drill", body = Drill)))]
pub async fn create_drill(
    State(state): State<AppState>,
    caller: CurrentMembership,
    ValidJson(body): ValidJson<NewDrill>,
) -> ApiResult<(StatusCode, Json<Drill>)> {
    caller.require_coach()?;
    let drill = drill::ActiveModel {
        id: Set(Uuid::new_v4()),
        team_id: Set(Some(caller.team.id)),
        name: Set(body.name),
        category: Set(body.category),
        description: Set(body.description),
        default_reps: Set(body.default_reps.unwrap_or(DEFAULT_REPS)),
        metrics: Set(remove_duplicates(body.metrics)),
        shared: Set(body.shared),
        created_by: Set(Some(caller.id)),
        ..Default::default()
    };
    let drill = drill.insert(&state.database).await.map_err(map_name_conflict)?;
    publish_event(&state.database, caller.team.id, Event::DrillsChanged).await?;
    Ok((StatusCode::CREATED, Json(Drill::new(drill, None))))
}

/// Change, archive or restore a team drill
///
/// A new category recomputes the progress of the players who logged the drill.
#[utoipa::path(patch, path = "/drills/{id}", params(("id" = Uuid, Path)),
    request_body = DrillChanges,
    responses((status = 200, description = "The drill", body = Drill)))]
pub async fn update_drill(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(id): Path<Uuid>,
    ValidJson(changes): ValidJson<DrillChanges>,
) -> ApiResult<Json<Drill>> {
    let transaction = state.database.begin().await?;
    let stored = find_editable_drill(&transaction, &caller, id).await?;
    if stored.shared
        && changes.shared == Some(false)
        && is_drill_assigned(&transaction, &caller, id).await?
    {
        return Err(ApiError::rejected_field(
            "drill_in_plan",
            "shared",
            "shared must stay true while a current plan assigns the drill",
        ));
    }
    let drill = drill::ActiveModel {
        id: Set(id),
        name: set_if_present(changes.name),
        category: set_if_present(changes.category),
        description: set_if_present(changes.description),
        default_reps: set_if_present(changes.default_reps),
        metrics: set_if_present(changes.metrics.map(remove_duplicates)),
        shared: set_if_present(changes.shared),
        archived: set_if_present(changes.archived),
        ..Default::default()
    };
    let drill = drill.update(&transaction).await.map_err(map_name_conflict)?;
    if drill.category != stored.category {
        recompute_drill_players(&transaction, &caller, id).await?;
    }
    let video =
        media::Entity::find().filter(media::Column::DrillId.eq(id)).one(&transaction).await?;
    publish_event(&transaction, caller.team.id, Event::DrillsChanged).await?;
    transaction.commit().await?;
    Ok(Json(Drill::new(drill, video)))
}

/// Locks the whole team first, so that no concurrent session write uses the old category.
async fn recompute_drill_players(
    transaction: &DatabaseTransaction,
    caller: &CurrentMembership,
    drill_id: Uuid,
) -> ApiResult<()> {
    let members = membership::Entity::find()
        .filter(membership::Column::TeamId.eq(caller.team.id))
        .order_by_asc(membership::Column::Id)
        .lock(LockType::NoKeyUpdate)
        .all(transaction)
        .await?;
    let player_ids: Vec<Uuid> = session::Entity::find()
        .select_only()
        .column(session::Column::PlayerId)
        .distinct()
        .filter(session::Column::DrillId.eq(drill_id))
        .into_tuple()
        .all(transaction)
        .await?;
    for member in members {
        if player_ids.contains(&member.id) {
            recompute_player_progress(transaction, &member, caller.now).await?;
        }
    }
    Ok(())
}

fn remove_duplicates(metrics: Vec<Metric>) -> Vec<Metric> {
    metrics.into_iter().unique().collect()
}

fn map_name_conflict(error: DbErr) -> ApiError {
    ApiError::rejected_field(
        "drill_name_taken",
        "name",
        "name is already used by another drill of this team",
    )
    .if_unique_violation(error)
}
