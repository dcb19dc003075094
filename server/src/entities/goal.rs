use sea_orm::entity::prelude::*;

use super::enums::{Category, GoalScope, GoalType};

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "goals")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub team_id: Uuid,
    pub title: Option<String>,
    pub scope: GoalScope,
    pub goal_type: GoalType,
    pub target_reps: Option<i32>,
    pub category: Option<Category>,
    pub is_open: bool,
    pub start_date: Date,
    pub end_date: Date,
    pub is_completion_notified: bool,
    pub created_at: DateTimeUtc,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {
    #[sea_orm(
        belongs_to = "super::team::Entity",
        from = "Column::TeamId",
        to = "super::team::Column::Id"
    )]
    Team,
}

impl ActiveModelBehavior for ActiveModel {}
