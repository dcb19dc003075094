use sea_orm::entity::prelude::*;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "sessions")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    /// The order of receipt, which orders the feed and personal bests.
    pub receipt_sequence: i64,
    pub team_id: Uuid,
    pub player_id: Uuid,
    pub logged_by: Uuid,
    pub drill_id: Uuid,
    pub reps: i32,
    pub exit_velo_mph: Option<f64>,
    pub throw_velo_mph: Option<f64>,
    pub distance_ft: Option<f64>,
    pub rep_time_sec: Option<f64>,
    pub equipment_id: Option<Uuid>,
    pub notes: Option<String>,
    pub performed_at: DateTimeUtc,
    pub time_zone: String,
    pub local_date: Date,
    pub created_at: DateTimeUtc,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {
    #[sea_orm(
        belongs_to = "super::membership::Entity",
        from = "Column::PlayerId",
        to = "super::membership::Column::Id"
    )]
    Player,
    #[sea_orm(
        belongs_to = "super::membership::Entity",
        from = "Column::LoggedBy",
        to = "super::membership::Column::Id"
    )]
    LoggedBy,
    #[sea_orm(
        belongs_to = "super::drill::Entity",
        from = "Column::DrillId",
        to = "super::drill::Column::Id"
    )]
    Drill,
    #[sea_orm(
        belongs_to = "super::equipment::Entity",
        from = "Column::EquipmentId",
        to = "super::equipment::Column::Id"
    )]
    Equipment,
}

impl Related<super::membership::Entity> for Entity {
    fn to() -> RelationDef {
        Relation::Player.def()
    }
}

impl Related<super::drill::Entity> for Entity {
    fn to() -> RelationDef {
        Relation::Drill.def()
    }
}

impl Related<super::equipment::Entity> for Entity {
    fn to() -> RelationDef {
        Relation::Equipment.def()
    }
}

impl ActiveModelBehavior for ActiveModel {}
