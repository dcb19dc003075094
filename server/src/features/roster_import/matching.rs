//! Decides whether a row is a player who is already on the team.

use crate::features::roster::queries::select_members;
use crate::prelude::*;

/// Returns the active players first, so that one matches before a removed namesake does.
pub async fn load_known_players(
    database: &impl ConnectionTrait,
    team_id: Uuid,
) -> ApiResult<Vec<membership::Model>> {
    Ok(select_members(team_id)
        .filter(membership::Column::Role.eq(Role::Player))
        .order_by_asc(membership::Column::Status)
        .order_by_asc(membership::Column::CreatedAt)
        .all(database)
        .await?)
}

/// Namesakes with different jersey numbers are different players, so that a parent is never
/// linked to another family's child.
pub fn find_matching_player<'a>(
    players: &'a [membership::Model],
    display_name: &str,
    jersey_number: Option<i32>,
) -> Option<&'a membership::Model> {
    let name = normalize_name(display_name);
    players
        .iter()
        .filter(|player| {
            player
                .jersey_number
                .zip(jersey_number)
                .is_none_or(|(stored, imported)| stored == imported)
        })
        .filter(|player| normalize_name(&player.display_name) == name)
        .min_by_key(|player| player.jersey_number != jersey_number)
}

/// Ignores case, spaces and punctuation.
pub fn normalize_name(name: &str) -> String {
    name.to_lowercase().replace(|character: char| !character.is_alphanumeric(), "")
}
