use crate::http::fields::{discard_empty_text, require_date_order, validate_date};
use crate::prelude::*;

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct GoalSettings {
    #[schema(max_length = 80)]
    #[validate(length(max = 80))]
    title: Option<String>,
    scope: GoalScope,
    #[serde(rename = "type")]
    goal_type: GoalType,
    /// Required, except that a head-to-head has none.
    #[schema(minimum = 1, maximum = 10000000)]
    #[validate(range(min = 1, max = 10000000))]
    target_reps: Option<i32>,
    /// Required for a category goal.
    category: Option<Category>,
    /// Empty for a team goal that covers every player.
    #[serde(default)]
    pub participant_ids: Vec<Uuid>,
    /// Whether players may join a head-to-head. The default is true if it has no participants.
    is_open: Option<bool>,
    #[validate(custom(function = validate_date))]
    start_date: NaiveDate,
    #[validate(custom(function = validate_date))]
    end_date: NaiveDate,
}

impl GoalSettings {
    /// Checks the rules between fields, and returns the columns that the settings define.
    pub fn to_columns(&self) -> ApiResult<goal::ActiveModel> {
        require_date_order("endDate", self.start_date, self.end_date)?;
        let is_head_to_head = self.goal_type == GoalType::HeadToHead;
        let participant_count = self.participant_ids.iter().unique().count();
        let is_open = is_head_to_head && self.is_open.unwrap_or(participant_count == 0);

        if is_head_to_head == self.target_reps.is_some() {
            return Err(ApiError::invalid_field(
                "targetReps",
                "targetReps is required, except that a headToHead goal has none",
            ));
        }
        if self.goal_type == GoalType::Category && self.category.is_none() {
            return Err(ApiError::invalid_field(
                "category",
                "category is required for a category goal",
            ));
        }
        if is_head_to_head && !is_open && participant_count < 2 {
            return Err(create_participant_error(
                "two or more players unless the goal is open",
                participant_count,
            ));
        }
        if !is_head_to_head && self.scope == GoalScope::Player && participant_count != 1 {
            return Err(create_participant_error(
                "one player for a player goal",
                participant_count,
            ));
        }
        Ok(goal::ActiveModel {
            title: Set(discard_empty_text(self.title.clone())),
            scope: Set(self.scope),
            goal_type: Set(self.goal_type),
            target_reps: Set(self.target_reps),
            category: Set(self.category),
            is_open: Set(is_open),
            start_date: Set(self.start_date),
            end_date: Set(self.end_date),
            is_completion_notified: Set(false),
            ..Default::default()
        })
    }
}

fn create_participant_error(expected: &str, participant_count: usize) -> ApiError {
    ApiError::invalid_field(
        "participantIds",
        format!("participantIds must name {expected}, got {participant_count}"),
    )
}
