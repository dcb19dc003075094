use std::collections::{BTreeMap, HashSet};

use super::matching::{PlayerKey, find_matching_player, load_known_players};
use crate::features::invites::issuing::{InviteDraft, count_team_invite, issue_invite};
use crate::features::invites::queries::{load_invite_players, select_outstanding_invites};
use crate::features::roster::links::load_parent_links;
use crate::features::roster::queries::{build_membership, select_members};
use crate::features::team::begin_roster_change;
use crate::http::fields::{EmailAddress, discard_empty_text};
use crate::prelude::*;

#[derive(Deserialize, ToSchema, Validate)]
pub struct RosterImport {
    #[schema(min_items = 1, max_items = 500)]
    #[validate(length(min = 1, max = 500), nested)]
    rows: Vec<ImportRow>,
}

#[derive(Deserialize, Serialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
struct ImportRow {
    #[schema(min_length = 1, max_length = 80)]
    #[validate(length(min = 1, max = 80))]
    display_name: String,
    #[schema(minimum = 0, maximum = 999)]
    #[validate(range(min = 0, max = 999))]
    jersey_number: Option<i32>,
    #[schema(max_length = 80)]
    #[validate(length(max = 80))]
    position: Option<String>,
    email: Option<EmailAddress>,
    #[serde(default)]
    parent_emails: Vec<EmailAddress>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportResult {
    added_player_count: usize,
    invite_count: usize,
}

/// Add the players of a preview, and invite them and their parents
///
/// Players and invites that exist are skipped, so repeating an import adds nothing.
#[utoipa::path(post, path = "/roster/import", request_body = RosterImport,
    responses((status = 200, description = "What was added", body = ImportResult)))]
pub async fn import_roster(
    State(state): State<AppState>,
    caller: CurrentMembership,
    ValidJson(body): ValidJson<RosterImport>,
) -> ApiResult<Json<ImportResult>> {
    caller.require_coach()?;
    let transaction = begin_roster_change(&state, caller.team.id).await?;
    let mut players = load_known_players(&transaction, caller.team.id).await?;
    let initial_player_count = players.len();
    let mut planner = InvitePlanner::load_for_team(&transaction, caller.team.id).await?;

    for row in body.rows {
        let key = PlayerKey::new(&row.display_name, row.jersey_number);
        if let Some(player) = find_matching_player(&players, &key) {
            planner.add_row(player, row);
            continue;
        }
        let player = membership::ActiveModel {
            import_key: Set(Some(key.to_import_key())),
            jersey_number: Set(row.jersey_number),
            position: Set(discard_empty_text(row.position.clone())),
            ..build_membership(&caller.team, Role::Player, row.display_name.clone(), caller.now)
        };
        let player = player.insert(&transaction).await?;
        planner.add_row(&player, row);
        players.push(player);
    }

    let drafts = planner.into_drafts();
    let invite_count = drafts.len();
    for draft in drafts {
        count_team_invite(&transaction, &state, caller.team.id).await?;
        issue_invite(&transaction, caller.team.id, draft, caller.now).await?;
    }
    transaction.commit().await?;
    Ok(Json(ImportResult {
        added_player_count: players.len() - initial_player_count,
        invite_count,
    }))
}

/// Collects the invites that an import still has to send.
#[derive(Default)]
struct InvitePlanner {
    invited_player_ids: HashSet<Uuid>,
    /// Each parent's email with a player that they follow, were removed from, or are invited to.
    known_links: HashSet<(String, Uuid)>,
    player_drafts: Vec<InviteDraft>,
    /// Player ids by parent email, so that siblings' parents get one invite.
    new_links: BTreeMap<String, Vec<Uuid>>,
}

impl InvitePlanner {
    async fn load_for_team(transaction: &DatabaseTransaction, team_id: Uuid) -> ApiResult<Self> {
        let invites = select_outstanding_invites(team_id).all(transaction).await?;
        let invite_players =
            load_invite_players(transaction, invites.iter().map(|invite| invite.id).collect())
                .await?;
        let members =
            select_members(team_id).find_both_related(user::Entity).all(transaction).await?;
        let parent_links =
            load_parent_links(transaction, members.iter().map(|(member, _)| member.id).collect())
                .await?;

        let mut planner = Self::default();
        for invite in invites {
            planner.invited_player_ids.extend(invite.player_id);
            for player in invite_players.get(&invite.id).into_iter().flatten() {
                planner.known_links.insert((invite.email.clone(), player.id));
            }
        }
        for (member, user) in members {
            for &player_id in parent_links.get(&member.id).into_iter().flatten() {
                planner.known_links.insert((user.email.clone(), player_id));
            }
        }
        Ok(planner)
    }

    fn add_row(&mut self, player: &membership::Model, row: ImportRow) {
        if !player.is_active_player() {
            return;
        }
        if let Some(email) = row.email
            && player.user_id.is_none()
            && self.invited_player_ids.insert(player.id)
        {
            self.player_drafts.push(InviteDraft {
                email: email.into(),
                role: Role::Player,
                player_id: Some(player.id),
                linked_player_ids: Vec::new(),
            });
        }
        for email in row.parent_emails.into_iter().map(String::from) {
            if self.known_links.insert((email.clone(), player.id)) {
                self.new_links.entry(email).or_default().push(player.id);
            }
        }
    }

    fn into_drafts(self) -> Vec<InviteDraft> {
        let parent_drafts = self.new_links.into_iter().map(|(email, linked_player_ids)| {
            InviteDraft { email, role: Role::Parent, player_id: None, linked_player_ids }
        });
        self.player_drafts.into_iter().chain(parent_drafts).collect()
    }
}
