//! Requests to start a team. Staff review them on the command line.

pub mod review;

use crate::http::client_ip::SignedOutClient;
use crate::http::fields::{EmailAddress, validate_time_zone};
use crate::infrastructure::rate_limiter::ACCESS_REQUESTS_PER_IP;
use crate::prelude::*;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::default().routes(routes!(create_access_request))
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
struct NewAccessRequest {
    #[schema(min_length = 1, max_length = 80)]
    #[validate(length(min = 1, max = 80))]
    name: String,
    email: EmailAddress,
    #[schema(min_length = 1, max_length = 80)]
    #[validate(length(min = 1, max = 80))]
    team_name: String,
    level: TeamLevel,
    #[schema(minimum = 1, maximum = 500)]
    #[validate(range(min = 1, max = 500))]
    roster_size: i32,
    #[validate(custom(function = validate_time_zone))]
    time_zone: String,
}

#[derive(Serialize, ToSchema)]
struct AccessRequestReceipt {
    id: Uuid,
}

/// Ask to start a team
#[utoipa::path(post, path = "/access-requests", security(()), request_body = NewAccessRequest,
    responses((status = 201, description = "Submitted", body = AccessRequestReceipt)))]
async fn create_access_request(
    State(state): State<AppState>,
    client: SignedOutClient,
    ValidJson(body): ValidJson<NewAccessRequest>,
) -> ApiResult<(StatusCode, Json<AccessRequestReceipt>)> {
    ACCESS_REQUESTS_PER_IP.record_hit(&state, &client.ip_address).await?;
    let request = access_request::ActiveModel {
        id: Set(Uuid::new_v4()),
        name: Set(body.name),
        email: Set(body.email.into()),
        team_name: Set(body.team_name),
        level: Set(body.level),
        roster_size: Set(body.roster_size),
        time_zone: Set(body.time_zone),
        status: Set(AccessRequestStatus::Submitted),
        created_at: Set(state.clock.now()),
    };
    let id = request.insert(&state.database).await?.id;
    Ok((StatusCode::CREATED, Json(AccessRequestReceipt { id })))
}
