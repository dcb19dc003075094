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

/// Prefers the player that an earlier import added for the same row.
pub fn find_matching_player<'a>(
    players: &'a [membership::Model],
    key: &PlayerKey,
) -> Option<&'a membership::Model> {
    let import_key = Some(key.to_import_key());
    let namesakes = players.iter().filter(|player| {
        PlayerKey::new(&player.display_name, player.jersey_number).is_same_player(key)
    });
    players
        .iter()
        .find(|player| player.import_key == import_key)
        .or_else(|| namesakes.min_by_key(|player| player.jersey_number != key.jersey_number))
}

pub struct PlayerKey {
    /// Lowercase, without spaces and punctuation.
    name: String,
    jersey_number: Option<i32>,
}

impl PlayerKey {
    pub fn new(display_name: &str, jersey_number: Option<i32>) -> Self {
        let mut name = display_name.to_lowercase();
        name.retain(char::is_alphanumeric);
        Self { name, jersey_number }
    }

    pub fn to_import_key(&self) -> String {
        format!("{}#{}", self.name, self.jersey_number.iter().join(""))
    }

    /// Namesakes with different jersey numbers are different players, so that a parent is never
    /// linked to another family's child.
    pub fn is_same_player(&self, other: &Self) -> bool {
        let numbers = self.jersey_number.zip(other.jersey_number);
        self.name == other.name && numbers.is_none_or(|(first, second)| first == second)
    }
}
