use crate::features::media::Media;
use crate::prelude::*;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Drill {
    id: Uuid,
    /// Null for a built-in drill.
    team_id: Option<Uuid>,
    name: String,
    category: Category,
    description: String,
    /// Completes the sentence "One rep is one …".
    rep_unit: Option<String>,
    default_reps: i32,
    metrics: Vec<Metric>,
    /// False if only coaches see the drill.
    shared: bool,
    archived: bool,
    created_by: Option<Uuid>,
    video: Option<Media>,
}

impl Drill {
    pub fn new(drill: drill::Model, video: Option<media::Model>) -> Self {
        Self {
            id: drill.id,
            team_id: drill.team_id,
            name: drill.name,
            category: drill.category,
            description: drill.description,
            rep_unit: drill.rep_unit,
            default_reps: drill.default_reps,
            metrics: drill.metrics,
            shared: drill.shared,
            archived: drill.archived,
            created_by: drill.created_by,
            video: video.map(Into::into),
        }
    }
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct NewDrill {
    #[schema(min_length = 1, max_length = 80)]
    #[validate(length(min = 1, max = 80))]
    pub name: String,
    pub category: Category,
    #[serde(default)]
    #[schema(max_length = 2000)]
    #[validate(length(max = 2000))]
    pub description: String,
    #[schema(minimum = 1, maximum = 1000)]
    #[validate(range(min = 1, max = 1000))]
    pub default_reps: Option<i32>,
    #[serde(default)]
    pub metrics: Vec<Metric>,
    pub shared: bool,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct DrillChanges {
    #[schema(min_length = 1, max_length = 80)]
    #[validate(length(min = 1, max = 80))]
    pub name: Option<String>,
    pub category: Option<Category>,
    #[schema(max_length = 2000)]
    #[validate(length(max = 2000))]
    pub description: Option<String>,
    #[schema(minimum = 1, maximum = 1000)]
    #[validate(range(min = 1, max = 1000))]
    pub default_reps: Option<i32>,
    pub metrics: Option<Vec<Metric>>,
    pub shared: Option<bool>,
    pub archived: Option<bool>,
}
