use axum_test::TestRequest;
use itertools::Itertools;

use crate::support::*;

/// Asserts that `limit` concurrent requests get `expected_status`, and the two beyond them a 429
/// that names the limit.
async fn assert_limit(limit: usize, expected_status: u16, build_request: impl Fn() -> TestRequest) {
    let mut responses = Vec::new();
    for batch in &(0..limit + 2).chunks(20) {
        responses.extend(join_all(batch.map(|_| build_request().into_future())).await);
    }
    assert_eq!(
        [count_status(&responses, expected_status), count_status(&responses, 429)],
        [limit, 2]
    );
    let rejection = responses.iter().find(|response| response.status_code() == 429).unwrap();
    rejection.assert_text_contains(format!("the limit is {limit} "));
}

fn post_wrong_code(app: &TestApp, path: &str) -> TestRequest {
    app.anonymous.post(path, json!({ "code": "000000" }))
}

#[tokio::test]
async fn email_gets_5_sign_in_codes_in_15_minutes_and_20_a_day() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let request_code = || app.anonymous.post("/auth/code", json!({ "email": player.email }));

    for _ in 0..4 {
        assert_limit(5, 204, request_code).await;
        app.advance_time(TimeDelta::minutes(15));
    }

    request_code().await.assert_error(429, "daily_limit_reached");
}

#[tokio::test]
async fn email_gets_10_wrong_passwords() {
    let app = TestApp::spawn().await;
    let credentials = json!({ "email": INVITED_EMAIL, "password": "wrong horse" });

    assert_limit(10, 422, || app.anonymous.post("/auth/password", credentials.clone())).await;
}

#[tokio::test]
async fn address_gets_30_wrong_invite_codes() {
    let app = TestApp::spawn().await;

    assert_limit(30, 404, || post_wrong_code(&app, "/invites/preview")).await;
}

#[tokio::test]
async fn address_gets_30_wrong_pairing_codes() {
    let app = TestApp::spawn().await;

    assert_limit(30, 422, || post_wrong_code(&app, "/auth/pair")).await;
}

#[tokio::test]
async fn correct_invite_codes_do_not_count_as_wrong() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let invite = coach.post("/invites", build_invite(json!({}))).await.into_json();

    for _ in 0..31 {
        app.anonymous.post("/invites/preview", invite.clone()).await.assert_status_ok();
    }
}

#[tokio::test]
async fn address_gets_600_signed_out_requests() {
    let app = TestApp::spawn().await;

    assert_limit(600, 422, || app.anonymous.post("/auth/code", json!({}))).await;
}

#[tokio::test]
async fn address_gets_20_access_requests() {
    let app = TestApp::spawn().await;

    assert_limit(20, 201, || {
        app.anonymous.post("/access-requests", build_access_request(json!({})))
    })
    .await;
}

#[tokio::test]
async fn team_gets_1000_invites_a_day() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let emails = (0..1000).map(|index| format!("parent{index}@example.org")).collect_vec();
    let roster = json!({ "rows": [{ "displayName": "Kai Lee", "parentEmails": emails }] });
    coach.post("/roster/import", roster).await.assert_status_ok();

    coach.post("/invites", build_invite(json!({}))).await.assert_error(429, "daily_limit_reached");
}

#[tokio::test]
async fn forwarded_address_is_ignored_by_default() {
    let app = TestApp::spawn().await;
    let post_code = || post_wrong_code(&app, "/auth/pair");
    assert_limit(30, 422, post_code).await;

    let response = post_code().add_header("x-forwarded-for", "192.0.2.1").await;

    response.assert_error(429, "rate_limited");
}

#[tokio::test]
async fn last_entry_of_the_configured_header_is_the_address() {
    let app = TestApp::spawn_with_settings(&[("CLIENT_IP_HEADER", "x-forwarded-for")]).await;
    let post_from =
        |value| post_wrong_code(&app, "/auth/pair").add_header("x-forwarded-for", value);
    assert_limit(30, 422, || post_from("192.0.2.1")).await;

    post_from("192.0.2.2, 192.0.2.1").await.assert_error(429, "rate_limited");
    post_from("192.0.2.1, 192.0.2.2").await.assert_error(422, "pairing_code_invalid");
}
