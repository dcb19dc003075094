use sea_orm::entity::prelude::*;

use super::enums::MediaKind;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "media")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub team_id: Uuid,
    pub session_id: Option<Uuid>,
    pub drill_id: Option<Uuid>,
    pub kind: MediaKind,
    /// Generated for each upload attempt, so that concurrent attempts never share a file.
    pub storage_key: Uuid,
    pub byte_size: i64,
    pub duration_sec: Option<f64>,
    pub created_at: DateTimeUtc,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {
    #[sea_orm(
        belongs_to = "super::session::Entity",
        from = "Column::SessionId",
        to = "super::session::Column::Id"
    )]
    Session,
    #[sea_orm(
        belongs_to = "super::drill::Entity",
        from = "Column::DrillId",
        to = "super::drill::Column::Id"
    )]
    Drill,
}

impl Related<super::session::Entity> for Entity {
    fn to() -> RelationDef {
        Relation::Session.def()
    }
}

impl ActiveModelBehavior for ActiveModel {}
