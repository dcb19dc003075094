use itertools::Itertools;

use crate::support::*;

async fn list_built_in_drills() -> Vec<Value> {
    let app = TestApp::spawn().await;
    let player = app.create_team().await.add_player().await;
    player.get_json("/drills").await["items"].as_array().unwrap().clone()
}

fn find_drill<'a>(drills: &'a [Value], name: &str) -> &'a Value {
    drills.iter().find(|drill| drill["name"] == name).unwrap()
}

#[tokio::test]
async fn catalog_has_at_least_70_described_drills_in_7_categories() {
    let drills = list_built_in_drills().await;

    assert!(drills.len() >= 70);
    assert_eq!(drills.iter().map(|drill| &drill["category"]).unique().count(), 7);
    assert!(drills.iter().all(|drill| get_text(drill, "description").contains("One rep is")));
}

#[tokio::test]
async fn only_real_throws_are_in_the_throwing_categories() {
    let drills = list_built_in_drills().await;

    assert_eq!(find_drill(&drills, "Catcher throw-downs")["category"], "throwing");
    assert_eq!(find_drill(&drills, "Game pitches")["category"], "pitching");
    assert_eq!(find_drill(&drills, "Towel drill")["category"], "arm-care");
}

#[tokio::test]
async fn plank_has_no_rep_time() {
    assert_eq!(find_drill(&list_built_in_drills().await, "Plank")["metrics"], json!([]));
}

#[tokio::test]
async fn rest_and_recovery_is_one_arm_care_rep() {
    let drills = list_built_in_drills().await;

    let drill = find_drill(&drills, "Rest and recovery");
    assert_eq!(drill["category"], "arm-care");
    assert_eq!(drill["defaultReps"], 1);
}

#[tokio::test]
async fn player_sees_a_team_drill_once_it_is_shared() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let id = coach.create_resource("/drills", build_drill(json!({ "shared": false }))).await;
    assert!(!player.list_field("/drills", "id").await.contains(&json!(id)));

    coach.patch(format!("/drills/{id}"), json!({ "shared": true })).await.assert_status_ok();

    assert!(player.list_field("/drills", "id").await.contains(&json!(id)));
}

#[tokio::test]
async fn player_cannot_log_an_unshared_drill() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let id = coach.create_resource("/drills", build_drill(json!({ "shared": false }))).await;

    player.post_session(json!({ "drillId": id })).await.assert_error(403, "access_denied");
}

#[tokio::test]
async fn names_are_unique_within_a_team_without_case() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let other_team_coach = app.create_team().await.add_coach().await;
    coach.create_resource("/drills", build_drill(json!({ "name": "Fence drill" }))).await;

    let drill = build_drill(json!({ "name": " FENCE DRILL" }));

    coach.post("/drills", drill.clone()).await.assert_error(422, "drill_name_taken");
    other_team_coach.post("/drills", drill).await.assert_status_success();
}

#[tokio::test]
async fn queued_session_may_use_a_drill_that_was_archived() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let id = coach.create_resource("/drills", build_drill(json!({}))).await;
    coach.patch(format!("/drills/{id}"), json!({ "archived": true })).await.assert_status_ok();

    player.post_session(json!({ "drillId": id })).await.assert_status_success();
}

#[tokio::test]
async fn changing_the_category_recomputes_the_players() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let id = coach.create_resource("/drills", build_drill(json!({}))).await;
    player.log_session(json!({ "drillId": id, "reps": 320 })).await;

    coach
        .patch(format!("/drills/{id}"), json!({ "category": "throwing" }))
        .await
        .assert_status_ok();

    assert_eq!(collect_field(&player.get_arm_care().await["flags"], "throwReps"), [320]);
}
