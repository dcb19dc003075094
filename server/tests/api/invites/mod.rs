mod delivery;

use crate::support::*;

async fn create_invite(coach: &Client, overrides: Value) -> Value {
    coach.post("/invites", build_invite(overrides)).await.into_json()
}

async fn accept_invite(client: &Client, invite: &Value, overrides: Value) -> TestResponse {
    client.post("/invites/accept", build_acceptance(invite, overrides)).await
}

async fn sign_in_and_accept(app: &TestApp, invite: &Value, overrides: Value) -> TestResponse {
    accept_invite(&app.sign_in(INVITED_EMAIL).await, invite, overrides).await
}

async fn preview_invite(app: &TestApp, invite: &Value) -> TestResponse {
    app.anonymous.post("/invites/preview", json!({ "code": invite["code"] })).await
}

async fn add_player_without_user(coach: &Client) -> Uuid {
    coach.create_resource("/roster", json!({ "displayName": "Kai Lee" })).await
}

#[tokio::test]
async fn accepting_adds_an_active_player_to_the_roster() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let invite = create_invite(&coach, json!({})).await;

    let response = sign_in_and_accept(&app, &invite, json!({ "jerseyNumber": 7 })).await;

    response.assert_json_contains(&json!({ "role": "player", "jerseyNumber": 7 }));
    assert_eq!(coach.list_field("/roster", "displayName").await, ["Casey Coach", "Kai Lee"]);
}

#[tokio::test]
async fn code_reveals_only_the_team_name_and_role() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;

    let response = preview_invite(&app, &create_invite(&coach, json!({})).await).await;

    response.assert_json(&json!({ "teamName": "Hawks", "role": "player" }));
}

#[tokio::test]
async fn code_ignores_case_and_spaces() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let mut code = get_text(&create_invite(&coach, json!({})).await, "code").to_lowercase();
    code.insert(3, ' ');

    preview_invite(&app, &json!({ "code": code })).await.assert_status_ok();
}

#[tokio::test]
async fn another_email_cannot_accept() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let invite = create_invite(&coach, json!({})).await;

    accept_invite(&player, &invite, json!({})).await.assert_error(422, "invite_email_mismatch");
}

#[tokio::test]
async fn invite_is_accepted_once_under_concurrent_use() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let invite = create_invite(&coach, json!({ "email": coach.email })).await;

    let responses = join_all((0..3).map(|_| accept_invite(&coach, &invite, json!({})))).await;

    assert_eq!(count_status(&responses, 200), 1);
    preview_invite(&app, &invite).await.assert_error(422, "invite_used");
}

#[tokio::test]
async fn invite_expires_after_14_days() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let invite = create_invite(&coach, json!({ "email": coach.email })).await;

    app.advance_time(TimeDelta::days(14));

    accept_invite(&coach, &invite, json!({})).await.assert_error(422, "invite_expired");
    assert_eq!(coach.list_field("/invites", "status").await, ["expired"]);
}

#[tokio::test]
async fn revoked_invite_cannot_be_accepted() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let invite = create_invite(&coach, json!({ "email": coach.email })).await;

    coach.delete(format!("/invites/{}", get_id(&invite))).await.assert_status_no_content();

    accept_invite(&coach, &invite, json!({})).await.assert_error(422, "invite_revoked");
}

#[tokio::test]
async fn resending_replaces_the_code_and_restarts_the_14_days() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let invite = create_invite(&coach, json!({})).await;
    app.advance_time(TimeDelta::days(13));

    let resent = coach.post(format!("/invites/{}/resend", get_id(&invite)), json!({})).await;
    app.advance_time(TimeDelta::days(13));

    preview_invite(&app, &invite).await.assert_error(404, "invite_code_not_found");
    preview_invite(&app, &resent.into_json()).await.assert_status_ok();
}

#[tokio::test]
async fn only_an_admin_invites_coaches_and_admins() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let admin = team.add_admin().await;
    let coach = team.add_coach().await;

    for role in ["coach", "admin"] {
        let invite = build_invite(json!({ "role": role }));
        coach.post("/invites", invite.clone()).await.assert_error(403, "access_denied");
        admin.post("/invites", invite).await.assert_status_success();
    }
}

#[tokio::test]
async fn parent_must_pick_among_the_named_players() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let teammate = team.add_player().await;
    let invite =
        create_invite(&coach, json!({ "role": "parent", "linkedPlayerIds": [player.id] })).await;

    for player_ids in [vec![], vec![player.id, teammate.id]] {
        let response =
            sign_in_and_accept(&app, &invite, json!({ "linkedPlayerIds": player_ids })).await;
        response.assert_field_error("linkedPlayerIds");
    }
}

#[tokio::test]
async fn second_parent_invite_adds_links_to_the_same_membership() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let sibling = team.add_player().await;
    let parent = team.add_parent(&[player.id]).await;
    let fields =
        json!({ "email": parent.email, "role": "parent", "linkedPlayerIds": [sibling.id] });

    let membership =
        accept_invite(&parent, &create_invite(&coach, fields).await, json!({})).await.into_json();

    assert_eq!(get_id(&membership), parent.id);
    assert_eq!(membership["linkedPlayerIds"].as_array().unwrap().len(), 2);
}

#[tokio::test]
async fn siblings_at_one_address_get_separate_memberships() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let invite = create_invite(&coach, json!({ "email": player.email })).await;

    let sibling = accept_invite(&player, &invite, json!({})).await.into_json();

    assert_ne!(get_id(&sibling), player.id);
}

#[tokio::test]
async fn player_without_a_user_keeps_their_history_on_accepting() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player_id = add_player_without_user(&coach).await;
    coach.log_session(json!({ "playerId": player_id })).await;
    let invite = create_invite(&coach, json!({ "playerId": player_id })).await;

    let membership = sign_in_and_accept(&app, &invite, json!({})).await.into_json();

    let stats = coach.get_json(format!("/players/{}/stats", get_id(&membership))).await;
    assert_eq!(stats["totalReps"], 25);
}

#[tokio::test]
async fn newer_invite_for_a_player_revokes_the_older() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let fields = json!({ "playerId": add_player_without_user(&coach).await });
    let older_invite = create_invite(&coach, fields.clone()).await;

    create_invite(&coach, fields).await;

    preview_invite(&app, &older_invite).await.assert_error(422, "invite_revoked");
}

#[tokio::test]
async fn removing_a_player_revokes_their_invite() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player_id = add_player_without_user(&coach).await;
    let invite = create_invite(&coach, json!({ "playerId": player_id })).await;

    coach.remove_member(player_id).await;

    preview_invite(&app, &invite).await.assert_error(422, "invite_revoked");
}

#[tokio::test]
async fn removed_coach_cannot_return_with_an_earlier_invite() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let admin = team.add_admin().await;
    let earlier_invite = create_invite(&admin, json!({ "role": "coach" })).await;
    let invite = create_invite(&admin, json!({ "role": "coach" })).await;
    let membership = sign_in_and_accept(&app, &invite, json!({})).await.into_json();

    admin.remove_member(get_id(&membership)).await;

    sign_in_and_accept(&app, &earlier_invite, json!({})).await.assert_error(422, "invite_revoked");
}

#[tokio::test]
async fn youth_player_joins_only_with_a_recorded_guardian_consent() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let admin = team.add_admin().await;
    admin.put("/team", build_team_settings(json!({ "level": "youth" }))).await.assert_status_ok();
    let invite = create_invite(&admin, json!({})).await;

    sign_in_and_accept(&app, &invite, json!({})).await.assert_field_error("guardianName");
    sign_in_and_accept(&app, &invite, json!({ "guardianName": "Mei Lee" }))
        .await
        .assert_status_ok();

    let expected =
        json!({ "guardianName": "Mei Lee", "noticeVersion": 1, "consentedAt": START_TIME });
    assert_eq!(admin.list_field("/roster", "guardianConsent").await[1], expected);
}
