use crate::support::*;

#[tokio::test]
async fn user_with_one_membership_may_omit_the_header() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;

    player.with_membership(None).get("/feed").await.assert_status_ok();
}

#[tokio::test]
async fn user_with_several_memberships_must_name_one() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    team.add_membership(&coach, Role::Player).await;

    coach.with_membership(None).get("/feed").await.assert_error(400, "membership_required");
}

#[tokio::test]
async fn request_has_only_the_rights_of_the_named_membership() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;

    let player = team.add_membership(&coach, Role::Player).await;

    player.get("/invites").await.assert_error(403, "access_denied");
}

#[tokio::test]
async fn user_cannot_act_as_another_users_membership() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;

    player.with_membership(coach.id).get("/feed").await.assert_error(403, "membership_inactive");
}

#[tokio::test]
async fn deletion_leaves_no_personal_data_in_any_table_or_file() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let admin = team.add_admin().await;
    let teammate = team.add_player().await;
    admin.put("/team", build_team_settings(json!({ "level": "youth" }))).await.assert_status_ok();
    app.anonymous
        .create_resource("/access-requests", build_access_request(json!({ "name": "Zuzu" })))
        .await;
    let player = team.add_member(Role::Player, "Zuzu Quill").await;
    let invite = admin.post("/invites", build_invite(json!({}))).await.into_json();
    let invited_user = app.sign_in(INVITED_EMAIL).await;
    let profile = json!({ "displayName": "Zuzu Two", "guardianName": "Zuzu Senior" });
    invited_user
        .post("/invites/accept", build_acceptance(&invite, profile))
        .await
        .assert_status_ok();
    app.request_sign_in_code(&player.email).await;
    player.update_member(player.id, json!({ "birthMonth": "2014-04", "position": "Zuzu" })).await;
    player.add_equipment("Zuzu’s bat").await;
    let session_id = player.log_session(json!({ "notes": "Zuzu’s notes" })).await;
    player.upload_media(session_id, create_photo()).await.assert_status_success();
    player.report_session(teammate.log_reps(25).await, "From Zuzu").await;
    admin.add_feedback(session_id, "Well done, Zuzu").await;
    let goal = build_goal(json!({ "title": "Zuzu’s 500", "participantIds": [player.id] }));
    admin.create_resource("/goals", goal).await;

    player.delete("/me").await.assert_status_no_content();
    invited_user.delete("/me").await.assert_status_no_content();
    app.run_due_jobs().await;

    let rows = app.dump_database().await;
    assert!(rows.contains(&teammate.email));
    for text in ["Zuzu", "2014-04-01", INVITED_EMAIL, &player.email] {
        assert_eq!(rows.lines().find(|row| row.contains(text)), None);
    }
    assert!(app.list_media_files().is_empty());
}

#[tokio::test]
async fn deletion_erases_flags_notifications_and_high_fives_given() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let teammate = team.add_player().await;
    team.add_coach().await;
    player.log_drill("Long toss", 320).await;
    player.give_high_five(teammate.log_reps(25).await).await;

    player.delete("/me").await.assert_status_no_content();

    for table in ["arm_care_flags", "notifications", "high_fives"] {
        assert_eq!(app.query_column(&format!("SELECT count(*)::text FROM {table}")).await, ["0"]);
    }
}

#[tokio::test]
async fn completed_goal_stays_completed_after_deletion() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    coach.create_resource("/goals", build_goal(json!({}))).await;
    player.log_reps(500).await;

    player.delete("/me").await.assert_status_no_content();

    assert_eq!(coach.list_field("/goals", "status").await, ["completed"]);
}

#[tokio::test]
async fn deleted_member_cannot_be_restored() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    player.delete("/me").await.assert_status_no_content();

    let response = coach.post(format!("/roster/{}/restore", player.id), json!({})).await;

    response.assert_error(404, "member_not_found");
}

#[tokio::test]
async fn kept_player_stays_on_the_roster_without_a_user() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;

    player.delete(format!("/me?keepPlayerIds={}", player.id)).await.assert_status_no_content();

    let member = &coach.get_json("/roster").await["items"][1];
    assert_eq!(member["displayName"], "Pat Player");
    assert_eq!(member["hasUser"], false);
}

#[tokio::test]
async fn kept_player_must_belong_to_the_user() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let teammate = team.add_player().await;

    let response = player.delete(format!("/me?keepPlayerIds={}", teammate.id)).await;

    response.assert_error(404, "player_not_found");
}

#[tokio::test]
async fn last_admin_cannot_delete_the_account() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let admin = team.add_admin().await;

    admin.delete("/me").await.assert_error(409, "last_admin");
}
