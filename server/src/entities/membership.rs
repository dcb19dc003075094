use sea_orm::entity::prelude::*;

use super::enums::{MembershipStatus, Role, ThrowingHand};

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "memberships")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub team_id: Uuid,
    /// Null for a player without an email address, and after erasure.
    pub user_id: Option<Uuid>,
    pub role: Role,
    pub status: MembershipStatus,
    pub display_name: String,
    pub time_zone: String,
    pub jersey_number: Option<i32>,
    pub position: Option<String>,
    pub throws: Option<ThrowingHand>,
    /// The first day of the month.
    pub birth_month: Option<Date>,
    /// True for a parent who lost access with their last player, and regains it with that player.
    pub is_removed_with_player: bool,
    pub is_erased: bool,
    pub created_at: DateTimeUtc,
    /// The name and number under which a roster import added the player.
    pub import_key: Option<String>,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {
    #[sea_orm(
        belongs_to = "super::team::Entity",
        from = "Column::TeamId",
        to = "super::team::Column::Id"
    )]
    Team,
    #[sea_orm(
        belongs_to = "super::user::Entity",
        from = "Column::UserId",
        to = "super::user::Column::Id"
    )]
    User,
}

impl Related<super::team::Entity> for Entity {
    fn to() -> RelationDef {
        Relation::Team.def()
    }
}

impl Related<super::user::Entity> for Entity {
    fn to() -> RelationDef {
        Relation::User.def()
    }
}

impl Related<super::player_stats::Entity> for Entity {
    fn to() -> RelationDef {
        super::player_stats::Relation::Player.def().rev()
    }
}

impl ActiveModelBehavior for ActiveModel {}
