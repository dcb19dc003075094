use crate::features::notifications::{NotificationSubject, send_notifications};
use crate::features::players::standings::PlayerStanding;
use crate::features::roster::links::find_player_contact_ids;
use crate::features::roster::queries::find_active_player;
use crate::prelude::*;

/// Nudge a player, once a day
///
/// A second nudge on the same team date answers 409 `already_nudged`.
#[utoipa::path(post, path = "/players/{id}/nudge", params(("id" = Uuid, Path)),
    responses((status = 204, description = "Sent")))]
pub async fn nudge_player(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(player_id): Path<Uuid>,
) -> ApiResult<NoContent> {
    let transaction = state.database.begin().await?;
    let player = find_active_player(&transaction, caller.team.id, player_id).await?;
    caller.require_coach()?;

    let team_date = caller.team_today();
    let nudge = nudge::ActiveModel { player_id: Set(player_id), team_date: Set(team_date) };
    nudge.insert(&transaction).await.map_err(|error| {
        ApiError::conflict("already_nudged", "the limit is one nudge per player a day")
            .if_unique_violation(error)
    })?;
    let recipient_ids = find_player_contact_ids(&transaction, &player).await?;
    let subject = NotificationSubject::Nudge { actor_id: caller.id, player_id, team_date };
    send_notifications(&transaction, recipient_ids, subject, caller.now).await?;
    publish_event(&transaction, caller.team.id, Event::NudgesChanged).await?;
    transaction.commit().await?;
    Ok(NoContent)
}

pub async fn find_nudged_player_ids(
    database: &impl ConnectionTrait,
    standings: &[PlayerStanding],
    team_date: NaiveDate,
) -> ApiResult<Vec<Uuid>> {
    let player_ids = standings.iter().map(|standing| standing.player.player_id).collect_vec();
    let nudges = nudge::Entity::find()
        .filter(nudge::Column::PlayerId.eq_any(player_ids))
        .filter(nudge::Column::TeamDate.eq(team_date))
        .all(database)
        .await?;
    Ok(nudges.into_iter().map(|nudge| nudge.player_id).collect())
}
