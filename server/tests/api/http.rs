use crate::support::*;

#[tokio::test]
async fn unknown_route_and_method_use_the_error_format() {
    let app = TestApp::spawn().await;

    app.anonymous.get("/unknown").await.assert_error(404, "route_not_found");
    app.anonymous.delete("/health").await.assert_error(405, "method_not_allowed");
}

#[tokio::test]
async fn malformed_json_uses_the_error_format() {
    let app = TestApp::spawn().await;
    let request = app.anonymous.build_request(Method::POST, "/auth/code").text("{");

    request.content_type("application/json").await.assert_error(400, "invalid_body");
}

#[tokio::test]
async fn json_body_over_64_kib_names_the_limit() {
    let app = TestApp::spawn().await;

    let response = app.anonymous.post("/auth/code", json!({ "email": "a".repeat(65_536) })).await;

    response.assert_text_contains("64 KiB").assert_error(413, "body_too_large");
}

#[tokio::test]
async fn missing_field_is_named() {
    let app = TestApp::spawn().await;

    app.anonymous.post("/auth/code", json!({})).await.assert_field_error("email");
}

#[tokio::test]
async fn wrong_type_blank_text_and_nul_name_their_field() {
    let app = TestApp::spawn().await;

    for value in [json!(7), json!("  "), json!("a\0b")] {
        let body = build_access_request(json!({ "teamName": value }));
        app.anonymous.post("/access-requests", body).await.assert_field_error("teamName");
    }
}

#[tokio::test]
async fn malformed_cursor_is_a_field_error() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;

    player.get("/feed?cursor=abc").await.assert_field_error("cursor");
}

#[tokio::test]
async fn responses_have_a_request_id_and_forbid_caching() {
    let app = TestApp::spawn().await;

    let response = app.anonymous.get("/health").await;

    response.assert_contains_header("x-request-id").assert_header("cache-control", "no-store");
}

#[tokio::test]
async fn cors_is_off_until_an_origin_is_set() {
    let origin = "https://preview.example.org";
    for (setting, is_allowed) in [("", false), (origin, true)] {
        let app = TestApp::spawn_with_settings(&[("CORS_ORIGIN", setting)]).await;

        let response = app.anonymous.get("/health").add_header("origin", origin).await;

        assert_eq!(response.contains_header("access-control-allow-origin"), is_allowed);
    }
}
