use crate::support::*;

/// Returns whether an acknowledged flag of 320 throws is still acknowledged after the edit.
async fn is_acknowledged_after_edit(reps: i32) -> bool {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let session_id = player.log_drill("Long toss", 320).await;
    let flag_id = get_id(&player.get_arm_care().await["flags"][0]);
    coach
        .put(format!("/arm-care-flags/{flag_id}/acknowledgement"), json!({}))
        .await
        .assert_status_no_content();

    player.update_session(session_id, json!({ "reps": reps })).await;

    player.get_arm_care().await["flags"][0]["acknowledged"].as_bool().unwrap()
}

#[tokio::test]
async fn acknowledgement_survives_a_lower_total() {
    assert!(is_acknowledged_after_edit(310).await);
}

#[tokio::test]
async fn higher_total_clears_the_acknowledgement() {
    assert!(!is_acknowledged_after_edit(321).await);
}

#[tokio::test]
async fn load_counts_throwing_and_pitching_only() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    player.log_drill("Long toss", 200).await;
    player.log_drill("Game pitches", 60).await;
    player.log_drill("Tee work", 500).await;

    let arm_care = player.get_arm_care().await;

    assert_eq!([&arm_care["sevenDayThrowReps"], &arm_care["remainingThrowReps"]], [260, 40]);
    assert_eq!(arm_care["flags"], json!([]));
}

#[tokio::test]
async fn remaining_reps_follow_the_baseline() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    player.log_drill("Long toss", 200).await;

    app.advance_time(TimeDelta::days(34));

    assert_eq!(player.get_arm_care().await["remainingThrowReps"], 70);
}

#[tokio::test]
async fn deleting_the_session_removes_its_flag() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let session_id = player.log_drill("Long toss", 320).await;

    player.delete_session(session_id).await;

    assert_eq!(player.get_arm_care().await["flags"], json!([]));
}

#[tokio::test]
async fn flag_notifies_coaches_and_linked_parents_once() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let teammate = team.add_player().await;
    let parent = team.add_parent(&[player.id]).await;
    let unlinked_parent = team.add_parent(&[teammate.id]).await;

    player.log_drill("Long toss", 320).await;
    player.log_drill("Long toss", 10).await;

    assert_eq!(coach.list_notification_kinds().await, ["armCareFlag"]);
    assert_eq!(parent.list_notification_kinds().await, ["armCareFlag"]);
    assert!(unlinked_parent.list_notification_kinds().await.is_empty());
}

#[tokio::test]
async fn save_that_raises_a_flag_celebrates_no_rep_milestone() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let drill_id = app.find_drill_id("Long toss").await;

    let response = player.post_session(json!({ "drillId": drill_id, "reps": 500 })).await;

    assert_eq!(response.into_json()["celebratedMilestones"], json!([]));
}

#[tokio::test]
async fn pitching_rest_is_null_without_a_birth_month() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    player.log_drill("Bullpen", 60).await;

    assert_eq!(player.get_arm_care().await.get("pitchingRest"), Some(&Value::Null));
}

#[tokio::test]
async fn arms_board_sums_a_days_pitches_into_one_outing() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    coach.update_member(player.id, json!({ "birthMonth": "2014-09" })).await;
    player.log_drill("Bullpen", 30).await;
    player.log_drill("Game pitches", 30).await;
    player.log_drill("Long toss", 30).await;

    let arm = &coach.get_json("/team/arms").await["items"][0];

    assert_eq!(arm["lastOuting"], json!({ "date": "2027-03-17", "pitchCount": 60 }));
    assert_eq!(arm["pitchingRest"]["nextPitchDate"], "2027-03-21");
}
