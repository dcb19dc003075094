use sea_orm::entity::prelude::*;

use super::enums::NotificationKind;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "notifications")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub sequence: i64,
    pub recipient_id: Uuid,
    pub kind: NotificationKind,
    /// A recipient gets one notification for each kind and key.
    pub deduplication_key: String,
    pub actor_id: Option<Uuid>,
    pub player_id: Option<Uuid>,
    pub session_id: Option<Uuid>,
    pub goal_id: Option<Uuid>,
    pub flag_id: Option<Uuid>,
    pub feedback_id: Option<Uuid>,
    pub is_read: bool,
    pub created_at: DateTimeUtc,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {
    #[sea_orm(
        belongs_to = "super::membership::Entity",
        from = "Column::ActorId",
        to = "super::membership::Column::Id"
    )]
    Actor,
    #[sea_orm(
        belongs_to = "super::membership::Entity",
        from = "Column::PlayerId",
        to = "super::membership::Column::Id"
    )]
    Player,
    #[sea_orm(
        belongs_to = "super::session::Entity",
        from = "Column::SessionId",
        to = "super::session::Column::Id"
    )]
    Session,
    #[sea_orm(
        belongs_to = "super::goal::Entity",
        from = "Column::GoalId",
        to = "super::goal::Column::Id"
    )]
    Goal,
}

impl ActiveModelBehavior for ActiveModel {}
