use sea_orm::entity::prelude::*;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "notification_preferences")]
pub struct Model {
    /// A membership without a row has every preference on.
    #[sea_orm(primary_key, auto_increment = false)]
    pub membership_id: Uuid,
    pub high_fives: bool,
    pub nudges: bool,
    pub goals: bool,
    pub arm_care: bool,
    pub feedback: bool,
    pub weekly_digest: bool,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
