use crate::features::media::Media;
use crate::features::players::PlayerIdentity;
use crate::prelude::*;

/// What every member of the team may see of a session. It carries no notes.
#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SessionSummary {
    pub id: Uuid,
    /// Increases in the order that the server received sessions.
    pub receipt_sequence: i64,
    #[serde(flatten)]
    pub player: PlayerIdentity,
    pub logged_by: Uuid,
    /// Set if a coach logged the session for the player.
    pub logged_by_name: Option<String>,
    pub drill_id: Uuid,
    pub drill_name: String,
    pub category: Category,
    pub reps: i32,
    pub exit_velo_mph: Option<f64>,
    pub throw_velo_mph: Option<f64>,
    pub distance_ft: Option<f64>,
    pub rep_time_sec: Option<f64>,
    pub performed_at: DateTime<Utc>,
    pub local_date: NaiveDate,
    pub created_at: DateTime<Utc>,
    pub media: Vec<Media>,
    pub high_five_count: usize,
    pub has_high_fived: bool,
    /// The first two members other than the caller who gave a high-five.
    pub high_five_names: Vec<String>,
    pub personal_bests: Vec<FeedPersonalBest>,
    pub milestones: Vec<FeedMilestone>,
}

#[derive(Clone, DerivePartialModel, Serialize, ToSchema)]
#[sea_orm(entity = "personal_best::Entity")]
#[serde(rename_all = "camelCase")]
pub struct FeedPersonalBest {
    #[serde(skip)]
    pub session_id: Uuid,
    pub metric: Metric,
    value: f64,
    previous_value: f64,
}

#[derive(Clone, DerivePartialModel, Serialize, ToSchema)]
#[sea_orm(entity = "milestone::Entity")]
pub struct FeedMilestone {
    #[serde(skip)]
    pub session_id: Uuid,
    #[schema(examples("reps_1000", "streak_30"))]
    pub kind: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Session {
    #[serde(flatten)]
    pub summary: SessionSummary,
    pub team_id: Uuid,
    pub time_zone: String,
    pub notes: Option<String>,
    pub equipment_id: Option<Uuid>,
    pub equipment_label: Option<String>,
    pub media_ids: Vec<Uuid>,
    pub high_fives: Vec<HighFiveGiver>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HighFiveGiver {
    pub membership_id: Uuid,
    pub display_name: String,
    pub jersey_number: Option<i32>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SavedSession {
    #[serde(flatten)]
    pub session: Session,
    /// The milestones that this write earned for the first time. A write that raises an arm-care
    /// flag lists no rep milestone.
    pub celebrated_milestones: Vec<String>,
}
