use cagework_server::infrastructure::signer::Signer;

use crate::support::*;

const PASSWORD: &str = "correct horse";

async fn set_password(client: &Client, password: &str) {
    client.put("/me/password", json!({ "password": password })).await.assert_status_no_content();
}

async fn send_password(app: &TestApp, email: &str, password: &str) -> TestResponse {
    app.anonymous.post("/auth/password", json!({ "email": email, "password": password })).await
}

async fn verify_after_wrong_attempts(wrong_attempt_count: usize) -> TestResponse {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let code = app.request_sign_in_code(&player.email).await;
    for _ in 0..wrong_attempt_count {
        app.verify_sign_in_code(&player.email, "wrong").await.assert_error(422, "code_incorrect");
    }
    app.verify_sign_in_code(&player.email, &code).await
}

#[tokio::test]
async fn email_is_trimmed_and_compared_without_case() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let code = app.request_sign_in_code(&player.email).await;

    let response =
        app.verify_sign_in_code(&format!(" {} ", player.email.to_uppercase()), &code).await;

    response.assert_status_ok();
}

#[tokio::test]
async fn email_with_a_plus_tag_is_another_user() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;

    let email = player.email.replace('@', "+tag@");
    let response = app.anonymous.post("/auth/code", json!({ "email": email })).await;

    response.assert_error(404, "invite_not_found");
}

#[tokio::test]
async fn code_is_stored_as_an_argon2_hash() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;

    app.request_sign_in_code(&player.email).await;

    assert!(
        app.query_column("SELECT code_hash FROM sign_in_codes").await[0].starts_with("$argon2id$")
    );
}

#[tokio::test]
async fn code_works_once_under_concurrent_use() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let code = app.request_sign_in_code(&player.email).await;

    let responses = join_all((0..3).map(|_| app.verify_sign_in_code(&player.email, &code))).await;

    assert_eq!([count_status(&responses, 200), count_status(&responses, 422)], [1, 2]);
}

#[tokio::test]
async fn code_expires_after_10_minutes() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let code = app.request_sign_in_code(&player.email).await;

    app.advance_time(TimeDelta::minutes(10));

    app.verify_sign_in_code(&player.email, &code).await.assert_error(422, "code_expired");
}

#[tokio::test]
async fn code_works_on_the_fifth_attempt() {
    verify_after_wrong_attempts(4).await.assert_status_ok();
}

#[tokio::test]
async fn code_is_rejected_on_the_sixth_attempt() {
    verify_after_wrong_attempts(5).await.assert_error(422, "code_expired");
}

#[tokio::test]
async fn next_code_replaces_the_previous_one() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let first_code = app.request_sign_in_code(&player.email).await;

    app.request_sign_in_code(&player.email).await;

    app.verify_sign_in_code(&player.email, &first_code).await.assert_error(422, "code_incorrect");
}

#[tokio::test]
async fn smtp_outage_is_reported_and_uses_up_no_code_requests() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let request_code = || app.anonymous.post("/auth/code", json!({ "email": player.email }));

    app.smtp.set_down(true);
    for _ in 0..6 {
        request_code().await.assert_error(503, "mail_unavailable");
    }
    app.smtp.set_down(false);

    request_code().await.assert_status_no_content();
}

#[tokio::test]
async fn password_signs_in() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    set_password(&player, PASSWORD).await;

    let device = app.create_client(send_password(&app, &player.email, PASSWORD).await);

    assert_eq!(device.get_json("/me").await["user"]["email"], player.email);
}

#[tokio::test]
async fn wrong_password_is_rejected() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    set_password(&player, PASSWORD).await;

    send_password(&app, &player.email, "wrong horse").await.assert_error(422, "password_incorrect");
}

#[tokio::test]
async fn password_sign_in_needs_the_current_password_to_change_it() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    set_password(&player, PASSWORD).await;
    let device = app.create_client(send_password(&app, &player.email, PASSWORD).await);

    let response = device.put("/me/password", json!({ "password": "another horse" })).await;

    response.assert_field_error("currentPassword");
}

#[tokio::test]
async fn new_password_signs_out_the_devices_of_the_old_one() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    set_password(&player, PASSWORD).await;
    let device = app.create_client(send_password(&app, &player.email, PASSWORD).await);

    set_password(&player, "another horse").await;

    device.get("/me").await.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn token_expires_after_90_days_without_use() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;

    app.advance_time(TimeDelta::days(90));

    player.get("/feed").await.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn using_a_token_restarts_its_90_days() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    app.advance_time(TimeDelta::days(89));
    player.get_json("/feed").await;

    app.advance_time(TimeDelta::days(89));

    player.get("/feed").await.assert_status_ok();
}

#[tokio::test]
async fn token_signed_with_another_secret_is_rejected() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let token_id = app.state.signer.verify_token(player.token.as_ref().unwrap()).unwrap();

    let token = Signer::new(&"x".repeat(32)).unwrap().sign_token(token_id).unwrap();

    player.with_token(&token).get("/me").await.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn signing_out_revokes_only_this_device() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let other_device = app.sign_in(&player.email).await;

    player.delete("/auth/token").await.assert_status_no_content();

    player.get("/me").await.assert_error(401, "unauthorized");
    other_device.get("/me").await.assert_status_ok();
}

#[tokio::test]
async fn signing_out_everywhere_revokes_other_devices() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let other_device = app.sign_in(&player.email).await;

    player.delete("/auth/tokens").await.assert_status_no_content();

    other_device.get("/me").await.assert_error(401, "unauthorized");
}
