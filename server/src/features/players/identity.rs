//! How a member is named in responses, which hides a removed member's name and number.

use crate::prelude::*;

#[derive(DerivePartialModel)]
#[sea_orm(entity = "membership::Entity")]
pub struct MemberName {
    pub id: Uuid,
    role: Role,
    status: MembershipStatus,
    display_name: String,
    jersey_number: Option<i32>,
}

impl MemberName {
    fn is_removed(&self) -> bool {
        self.status == MembershipStatus::Removed
    }

    pub fn visible_jersey_number(&self) -> Option<i32> {
        self.jersey_number.filter(|_| !self.is_removed())
    }

    pub fn into_visible_name(self) -> String {
        match self.role {
            _ if !self.is_removed() => self.display_name,
            Role::Player => "Former player".into(),
            Role::Admin | Role::Coach => "Former coach".into(),
            Role::Parent => "Former member".into(),
        }
    }
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlayerIdentity {
    pub player_id: Uuid,
    pub player_name: String,
    pub jersey_number: Option<i32>,
    /// True if the member was removed or has another role now, and so has no profile.
    pub is_former_player: bool,
}

impl From<MemberName> for PlayerIdentity {
    fn from(member: MemberName) -> Self {
        Self {
            player_id: member.id,
            jersey_number: member.visible_jersey_number(),
            is_former_player: member.is_removed() || member.role != Role::Player,
            player_name: member.into_visible_name(),
        }
    }
}

impl From<&membership::Model> for PlayerIdentity {
    fn from(member: &membership::Model) -> Self {
        let &membership::Model { id, role, status, jersey_number, .. } = member;
        MemberName { id, role, status, display_name: member.display_name.clone(), jersey_number }
            .into()
    }
}
