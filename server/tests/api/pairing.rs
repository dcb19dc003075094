use crate::support::*;

#[tokio::test]
async fn paired_device_logs_as_its_player() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let device = player.pair_device().await;

    device.create_resource("/sessions", player.build_session(json!({})).await).await;

    assert_eq!(player.get_stats().await["totalReps"], 25);
}

#[tokio::test]
async fn paired_device_is_refused_on_every_other_membership() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let child = team.add_membership(&coach, Role::Player).await;
    let sibling = team.add_membership(&coach, Role::Player).await;

    let device = child.pair_device().await;

    for id in [coach.id, sibling.id] {
        device.with_membership(id).get("/feed").await.assert_error(403, "membership_inactive");
    }
}

#[tokio::test]
async fn paired_device_sees_no_email_invite_or_other_membership() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let child = team.add_membership(&coach, Role::Player).await;
    coach.create_resource("/invites", build_invite(json!({ "email": coach.email }))).await;

    let account = child.pair_device().await.get_json("/me").await;

    assert_eq!(collect_field(&account["memberships"], "id"), [json!(child.id)]);
    assert_eq!(account["pendingInvites"], json!([]));
    assert!(!account.to_string().contains('@'));
}

#[tokio::test]
async fn code_works_once() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let code = player.create_pairing_code().await;
    app.anonymous.post("/auth/pair", code.clone()).await.assert_status_ok();

    app.anonymous.post("/auth/pair", code).await.assert_error(422, "pairing_code_invalid");
}

#[tokio::test]
async fn code_expires_after_10_minutes() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let code = player.create_pairing_code().await;

    app.advance_time(TimeDelta::minutes(10));

    app.anonymous.post("/auth/pair", code).await.assert_error(422, "pairing_code_invalid");
}

#[tokio::test]
async fn user_revokes_a_listed_device() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let device = player.pair_device().await;
    let path = format!("/players/{}/devices", player.id);
    let device_id = get_id(&player.get_json(&path).await["items"][0]);

    player.delete(format!("{path}/{device_id}")).await.assert_status_no_content();

    device.get("/feed").await.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn removal_revokes_paired_devices() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let device = player.pair_device().await;

    coach.remove_member(player.id).await;

    device.get("/me").await.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn role_change_revokes_paired_devices_and_the_unused_code() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let admin = team.add_admin().await;
    let player = team.add_player().await;
    let device = player.pair_device().await;
    let unused_code = player.create_pairing_code().await;

    admin.update_member(player.id, json!({ "role": "coach" })).await;

    device.get("/feed").await.assert_error(401, "unauthorized");
    app.anonymous.post("/auth/pair", unused_code).await.assert_error(422, "pairing_code_invalid");
}
