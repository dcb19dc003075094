use crate::entities::notification_preference::{ActiveModel, Column, Entity};
use crate::http::fields::set_if_present;
use crate::prelude::*;

#[derive(DerivePartialModel, Serialize, ToSchema)]
#[sea_orm(entity = "Entity")]
#[serde(rename_all = "camelCase")]
pub struct NotificationPreferences {
    high_fives: bool,
    nudges: bool,
    goals: bool,
    arm_care: bool,
    feedback: bool,
    weekly_digest: bool,
}

impl Default for NotificationPreferences {
    fn default() -> Self {
        Self {
            high_fives: true,
            nudges: true,
            goals: true,
            arm_care: true,
            feedback: true,
            weekly_digest: true,
        }
    }
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct PreferenceChanges {
    high_fives: Option<bool>,
    nudges: Option<bool>,
    goals: Option<bool>,
    arm_care: Option<bool>,
    feedback: Option<bool>,
    weekly_digest: Option<bool>,
}

/// Get the membership's notification preferences
#[utoipa::path(get, path = "/notification-preferences",
    responses((status = 200, description = "The preferences", body = NotificationPreferences)))]
pub async fn get_preferences(
    State(state): State<AppState>,
    caller: CurrentMembership,
) -> ApiResult<Json<NotificationPreferences>> {
    let preferences =
        Entity::find_by_id(caller.id).into_partial_model().one(&state.database).await?;
    Ok(Json(preferences.unwrap_or_default()))
}

/// Change the membership's notification preferences
#[utoipa::path(patch, path = "/notification-preferences", request_body = PreferenceChanges,
    responses((status = 200, description = "The preferences", body = NotificationPreferences)))]
pub async fn update_preferences(
    State(state): State<AppState>,
    caller: CurrentMembership,
    ValidJson(changes): ValidJson<PreferenceChanges>,
) -> ApiResult<Json<NotificationPreferences>> {
    let changes = ActiveModel {
        membership_id: Set(caller.id),
        high_fives: set_if_present(changes.high_fives),
        nudges: set_if_present(changes.nudges),
        goals: set_if_present(changes.goals),
        arm_care: set_if_present(changes.arm_care),
        feedback: set_if_present(changes.feedback),
        weekly_digest: set_if_present(changes.weekly_digest),
    };
    store_preferences(&state.database, changes).await?;
    get_preferences(State(state), caller).await
}

pub async fn store_preferences(
    database: &impl ConnectionTrait,
    changes: ActiveModel,
) -> ApiResult<()> {
    let defaults =
        ActiveModel { membership_id: changes.membership_id.clone(), ..Default::default() };
    Entity::insert(defaults).on_conflict_do_nothing().exec(database).await?;
    changes.update(database).await?;
    Ok(())
}

/// The active members with a user who have not turned `preference` off.
pub fn select_recipients(preference: Option<Column>) -> Select<membership::Entity> {
    membership::Entity::find()
        .filter(membership::Column::Status.eq(MembershipStatus::Active))
        .filter(membership::Column::UserId.is_not_null())
        .apply_if(preference, |query, column| {
            let preferences = membership::Entity::belongs_to(Entity)
                .from(membership::Column::Id)
                .to(Column::MembershipId);
            query
                .join(JoinType::LeftJoin, preferences.into())
                .filter(Condition::any().add(column.is_null()).add(column.eq(true)))
        })
}
