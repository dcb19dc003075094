use serde_with::formats::CommaSeparator;
use serde_with::{StringWithSeparator, serde_as};

use crate::authorization::AccountOwner;
use crate::features::roster::erasure::{detach_user, erase_membership};
use crate::features::roster::removal::{remove_membership, require_other_admin};
use crate::features::team::lock_team;
use crate::prelude::*;

#[serde_as]
#[derive(Deserialize, IntoParams, Validate)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct DeletionQuery {
    /// Comma-separated ids of the user's players who stay on their rosters, without a user.
    #[serde(default)]
    #[serde_as(as = "StringWithSeparator::<CommaSeparator, Uuid>")]
    #[param(value_type = Option<String>)]
    keep_player_ids: Vec<Uuid>,
}

/// Delete the account and erase its personal data
///
/// Anonymous rep counts remain. Answers 409 `last_admin` if a team would have no admin.
#[utoipa::path(delete, path = "/me", params(DeletionQuery),
    responses((status = 204, description = "Deleted")))]
pub async fn delete_account(
    State(state): State<AppState>,
    AccountOwner(caller): AccountOwner,
    ValidQuery(query): ValidQuery<DeletionQuery>,
) -> ApiResult<NoContent> {
    let now = state.clock.now();
    let transaction = state.database.begin().await?;
    let members = lock_memberships(&transaction, caller.user.id).await?;
    let is_own_player =
        |id: &Uuid| members.iter().any(|member| member.id == *id && member.is_active_player());
    if !query.keep_player_ids.iter().all(is_own_player) {
        return Err(ApiError::not_found("player"));
    }

    for member in members {
        publish_event(&transaction, member.team_id, Event::RosterChanged).await?;
        if query.keep_player_ids.contains(&member.id) {
            detach_user(&transaction, member).await?;
        } else {
            require_other_admin(&transaction, &member).await?;
            remove_membership(&transaction, &member).await?;
            erase_membership(&transaction, member, now).await?;
        }
    }
    delete_user(&transaction, caller.user).await?;
    transaction.commit().await?;
    Ok(NoContent)
}

/// Locks the user's teams in id order, then reads the memberships as they are under those locks.
async fn lock_memberships(
    transaction: &DatabaseTransaction,
    user_id: Uuid,
) -> ApiResult<Vec<membership::Model>> {
    let query = membership::Entity::find()
        .filter(membership::Column::UserId.eq(user_id))
        .order_by_asc(membership::Column::TeamId);
    for member in query.clone().all(transaction).await? {
        lock_team(transaction, member.team_id).await?;
    }
    Ok(query.all(transaction).await?)
}

/// Deletes the user, who has no membership left, and every row that holds their email.
pub async fn delete_user(transaction: &DatabaseTransaction, user: user::Model) -> ApiResult<()> {
    invite::Entity::delete_many()
        .filter(invite::Column::Email.eq(&user.email))
        .exec(transaction)
        .await?;
    access_request::Entity::delete_many()
        .filter(access_request::Column::Email.eq(&user.email))
        .exec(transaction)
        .await?;
    sign_in_code::Entity::delete_by_id(&user.email).exec(transaction).await?;
    publish_event(transaction, user.id, Event::TokensChanged).await?;
    user.delete(transaction).await?;
    Ok(())
}
