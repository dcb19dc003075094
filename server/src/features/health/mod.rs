use crate::prelude::*;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::default().routes(routes!(check_health))
}

/// Check that the database answers
#[utoipa::path(get, path = "/health", security(()),
    responses((status = 200, description = "The database answers")))]
async fn check_health(State(state): State<AppState>) -> ApiResult<StatusCode> {
    state.database.ping().await?;
    Ok(StatusCode::OK)
}
