use sea_orm::entity::prelude::*;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "plan_items")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub revision_id: Uuid,
    pub sort_index: i32,
    pub drill_id: Uuid,
    pub target_reps: i32,
    /// ISO weekday numbers: Monday is 1.
    pub weekdays: Vec<i32>,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {
    #[sea_orm(
        belongs_to = "super::drill::Entity",
        from = "Column::DrillId",
        to = "super::drill::Column::Id"
    )]
    Drill,
}

impl Related<super::drill::Entity> for Entity {
    fn to() -> RelationDef {
        Relation::Drill.def()
    }
}

impl ActiveModelBehavior for ActiveModel {}
