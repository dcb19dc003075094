//! The OpenAPI document: the handlers' declarations, and what all operations share.

use utoipa::openapi::security::{ApiKey, ApiKeyValue, Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, Ref, ResponseBuilder};
use utoipa::{OpenApi, openapi};

use crate::error::ErrorBody;
use crate::features::leaderboard::{LeaderboardMetric, Period};
use crate::features::media::MediaFileName;
use crate::infrastructure::event_bus::Event;
use crate::router::create_api_router;

#[derive(OpenApi)]
#[openapi(
    info(title = "Cagework API"),
    components(schemas(ErrorBody, Event, LeaderboardMetric, MediaFileName, Period)),
    security(("token" = [], "membership" = []), ("token" = []))
)]
struct BaseDocument;

pub fn build_openapi_document() -> openapi::OpenApi {
    let mut document = BaseDocument::openapi().merge_from(create_api_router().into_openapi());
    document.info.license = None;
    add_security_schemes(&mut document);
    add_error_responses(&mut document);
    document
}

fn add_security_schemes(document: &mut openapi::OpenApi) {
    let membership_header = ApiKeyValue::with_description(
        "X-Membership-Id",
        "The acting membership. A user with exactly one may omit it.",
    );
    let components = document.components.get_or_insert_default();
    components
        .add_security_scheme("token", SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)));
    components.add_security_scheme(
        "membership",
        SecurityScheme::ApiKey(ApiKey::Header(membership_header)),
    );
}

fn add_error_responses(document: &mut openapi::OpenApi) {
    let response = ResponseBuilder::new()
        .description("An error")
        .content("application/json", Content::new(Some(Ref::from_schema_name("ErrorBody"))))
        .build();
    for path in document.paths.paths.values_mut() {
        let operations =
            [&mut path.get, &mut path.post, &mut path.put, &mut path.patch, &mut path.delete];
        for operation in operations.into_iter().flatten() {
            operation.responses.responses.insert("default".into(), response.clone().into());
        }
    }
}
