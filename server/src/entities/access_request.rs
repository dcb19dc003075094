use sea_orm::entity::prelude::*;

use super::enums::{AccessRequestStatus, TeamLevel};

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "access_requests")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub name: String,
    pub email: String,
    pub team_name: String,
    pub level: TeamLevel,
    pub roster_size: i32,
    pub time_zone: String,
    pub status: AccessRequestStatus,
    pub created_at: DateTimeUtc,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
