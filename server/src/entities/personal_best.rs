use sea_orm::entity::prelude::*;

use super::enums::Metric;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "personal_bests")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub session_id: Uuid,
    #[sea_orm(primary_key, auto_increment = false)]
    pub metric: Metric,
    pub player_id: Uuid,
    pub drill_id: Uuid,
    pub value: f64,
    /// Null for the baseline: the first value of a drill and metric.
    pub previous_value: Option<f64>,
    pub is_current: bool,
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

impl Related<super::drill::Entity> for Entity {
    fn to() -> RelationDef {
        Relation::Drill.def()
    }
}

impl ActiveModelBehavior for ActiveModel {}
