use sea_orm::entity::prelude::*;

use super::enums::FlagReason;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "arm_care_flags")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub player_id: Uuid,
    pub week_start: Date,
    pub reason: FlagReason,
    pub throw_reps: i64,
    pub window_end: Date,
    pub daily_throw_reps: Vec<i64>,
    /// The weekly average before the window. Null while the baseline is being built.
    pub baseline_reps: Option<f64>,
    pub acknowledged: bool,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {
    #[sea_orm(
        belongs_to = "super::membership::Entity",
        from = "Column::PlayerId",
        to = "super::membership::Column::Id"
    )]
    Player,
}

impl Related<super::membership::Entity> for Entity {
    fn to() -> RelationDef {
        Relation::Player.def()
    }
}

impl ActiveModelBehavior for ActiveModel {}
