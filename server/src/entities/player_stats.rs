use sea_orm::entity::prelude::*;

#[derive(Clone, Debug, Default, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "player_stats")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub player_id: Uuid,
    pub total_reps: i64,
    pub session_count: i64,
    pub best_streak: i32,
    /// The length of the run of active days that ends on `last_log_date`.
    pub last_streak: i32,
    pub first_log_date: Option<Date>,
    pub last_log_date: Option<Date>,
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

impl ActiveModelBehavior for ActiveModel {}
