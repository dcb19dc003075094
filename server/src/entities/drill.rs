use sea_orm::entity::prelude::*;

use super::enums::{Category, Metric};

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "drills")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    /// Null for a built-in drill.
    pub team_id: Option<Uuid>,
    pub name: String,
    pub category: Category,
    pub description: String,
    /// Completes the sentence "One rep is one …".
    pub rep_unit: Option<String>,
    pub default_reps: i32,
    pub metrics: Vec<Metric>,
    pub shared: bool,
    pub archived: bool,
    pub created_by: Option<Uuid>,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
