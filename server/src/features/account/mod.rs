//! The signed-in user, across all of their teams.

mod deletion;

pub use deletion::delete_user;

use crate::authorization::CurrentUser;
use crate::features::invites::received::{ReceivedInvite, list_received_invites};
use crate::features::roster::links::load_parent_links;
use crate::features::roster::types::Membership;
use crate::features::team::Team;
use crate::prelude::*;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::default().routes(routes!(get_account, deletion::delete_account))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Account {
    user: User,
    /// The active memberships that this token can act as.
    memberships: Vec<OwnMembership>,
    removed_memberships: Vec<RemovedMembership>,
    pending_invites: Vec<ReceivedInvite>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct User {
    id: Uuid,
    /// Null on a paired device.
    email: Option<String>,
    is_paired_device: bool,
    has_password: bool,
    requires_current_password: bool,
}

#[derive(Serialize, ToSchema)]
struct OwnMembership {
    #[serde(flatten)]
    membership: Membership,
    team: Team,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RemovedMembership {
    id: Uuid,
    role: Role,
    team_name: String,
}

/// Get the user, their memberships and their pending invites
#[utoipa::path(get, path = "/me",
    responses((status = 200, description = "The account", body = Account)))]
async fn get_account(
    State(state): State<AppState>,
    caller: CurrentUser,
) -> ApiResult<Json<Account>> {
    let paired_membership_id = caller.auth_token.paired_membership_id;
    let email = paired_membership_id.is_none().then(|| caller.user.email.clone());
    let (active, removed): (Vec<_>, Vec<_>) = membership::Entity::find()
        .filter(membership::Column::UserId.eq(caller.user.id))
        .apply_if(paired_membership_id, |query, id| query.filter(membership::Column::Id.eq(id)))
        .order_by_asc(membership::Column::CreatedAt)
        .find_both_related(team::Entity)
        .all(&state.database)
        .await?
        .into_iter()
        .partition(|(member, _)| member.status == MembershipStatus::Active);
    let links =
        load_parent_links(&state.database, active.iter().map(|(member, _)| member.id).collect())
            .await?;
    let pending_invites = match &email {
        Some(email) => list_received_invites(&state, email).await?,
        None => Vec::new(),
    };

    let memberships = active
        .into_iter()
        .map(|(member, team)| OwnMembership {
            membership: Membership::new(member, email.clone(), &links),
            team: team.into(),
        })
        .collect();
    let removed_memberships = removed
        .into_iter()
        .map(|(member, team)| RemovedMembership {
            id: member.id,
            role: member.role,
            team_name: team.name,
        })
        .collect();
    let user = User {
        id: caller.user.id,
        is_paired_device: paired_membership_id.is_some(),
        has_password: email.is_some() && caller.user.password_hash.is_some(),
        requires_current_password: caller.requires_current_password(),
        email,
    };
    Ok(Json(Account { user, memberships, removed_memberships, pending_invites }))
}
