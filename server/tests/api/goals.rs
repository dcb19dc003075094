use crate::support::*;

/// Returns the goal's path.
async fn create_goal(coach: &Client, overrides: Value) -> String {
    format!("/goals/{}", coach.create_resource("/goals", build_goal(overrides)).await)
}

fn build_head_to_head(participant_ids: &[Uuid]) -> Value {
    json!({ "type": "headToHead", "targetReps": null, "participantIds": participant_ids })
}

#[tokio::test]
async fn team_goal_pools_reps_and_includes_later_joiners() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let path = create_goal(&coach, json!({})).await;

    player.log_reps(300).await;
    team.add_player().await.log_reps(200).await;

    coach
        .get(path)
        .await
        .assert_json_contains(&json!({ "progressReps": 500, "status": "completed" }));
}

#[tokio::test]
async fn deleting_reps_makes_a_completed_goal_active_again() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let path = create_goal(&coach, json!({})).await;
    player.log_reps(480).await;
    let session_id = player.log_reps(30).await;
    assert_eq!(coach.get_json(&path).await["status"], "completed");

    player.delete_session(session_id).await;

    assert_eq!(coach.get_json(&path).await["status"], "active");
}

#[tokio::test]
async fn progress_includes_both_end_dates_and_no_others() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let path = create_goal(&coach, json!({})).await;
    app.set_time("2027-03-23T17:00:00Z");

    for day in [14, 15, 21, 22] {
        player.log_session(json!({ "performedAt": format!("2027-03-{day}T17:00:00Z") })).await;
    }

    coach.get(path).await.assert_json_contains(&json!({ "progressReps": 50, "status": "expired" }));
}

#[tokio::test]
async fn category_goal_counts_only_its_category() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let path = create_goal(&coach, json!({ "type": "category", "category": "arm-care" })).await;

    player.log_drill("Band rows", 30).await;
    player.log_drill("Tee work", 50).await;

    assert_eq!(coach.get_json(path).await["progressReps"], 30);
}

#[tokio::test]
async fn player_goal_counts_only_its_participant() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let teammate = team.add_player().await;
    let path =
        create_goal(&coach, json!({ "scope": "player", "participantIds": [player.id] })).await;

    player.log_reps(30).await;
    teammate.log_reps(50).await;

    assert_eq!(coach.get_json(path).await["progressReps"], 30);
}

#[tokio::test]
async fn inconsistent_settings_name_their_field() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;

    for (overrides, expected_field) in [
        (json!({ "targetReps": null }), "targetReps"),
        (json!({ "type": "headToHead" }), "targetReps"),
        (json!({ "type": "category" }), "category"),
        (json!({ "scope": "player" }), "participantIds"),
        (build_head_to_head(&[player.id, player.id]), "participantIds"),
        (json!({ "endDate": "2027-03-14" }), "endDate"),
    ] {
        coach.post("/goals", build_goal(overrides)).await.assert_field_error(expected_field);
    }
}

#[tokio::test]
async fn head_to_head_has_a_winner_after_its_end_date() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let teammate = team.add_player().await;
    let path = create_goal(&coach, build_head_to_head(&[player.id, teammate.id])).await;
    player.log_reps(30).await;
    teammate.log_reps(29).await;

    app.advance_time(TimeDelta::days(5));

    assert_eq!(coach.get_json(path).await["winnerIds"], json!([player.id]));
}

#[tokio::test]
async fn joining_an_open_head_to_head_is_repeatable() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let path = create_goal(&coach, build_head_to_head(&[])).await + "/participation";
    player.put(&path, json!({})).await.assert_status_ok();

    let goal = player.put(&path, json!({})).await.into_json();

    assert_eq!(goal["participantIds"], json!([player.id]));
}

#[tokio::test]
async fn finished_head_to_head_cannot_be_joined() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let path = create_goal(&coach, build_head_to_head(&[])).await + "/participation";

    app.advance_time(TimeDelta::days(5));

    player.put(path, json!({})).await.assert_error(409, "goal_not_open");
}

#[tokio::test]
async fn completed_goal_is_in_the_active_list_until_its_end_date() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    create_goal(&coach, json!({})).await;
    player.log_reps(500).await;

    app.set_time("2027-03-22T04:59:59Z");
    assert_eq!(player.list_field("/goals?isFinished=false", "status").await, ["completed"]);
    app.set_time("2027-03-22T05:00:00Z");
    assert_eq!(player.list_field("/goals?isFinished=true", "status").await, ["completed"]);
}

#[tokio::test]
async fn parent_sees_team_goals_and_those_of_linked_players() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let teammate = team.add_player().await;
    let parent = team.add_parent(&[player.id]).await;
    create_goal(&coach, json!({ "title": "Team", "endDate": "2027-03-20" })).await;
    for (title, id) in [("Linked", player.id), ("Unlinked", teammate.id)] {
        create_goal(&coach, json!({ "title": title, "scope": "player", "participantIds": [id] }))
            .await;
    }

    assert_eq!(parent.list_field("/goals", "title").await, ["Team", "Linked"]);
}

#[tokio::test]
async fn completion_notifies_once_also_after_an_edit() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let parent = team.add_parent(&[player.id]).await;
    let path = create_goal(&coach, json!({})).await;
    player.log_reps(500).await;

    app.run_scheduled_task(ScheduledTask::NotifyCompletedGoals).await;
    coach.put(path, build_goal(json!({ "title": "Renamed" }))).await.assert_status_ok();
    app.run_scheduled_task(ScheduledTask::NotifyCompletedGoals).await;

    for member in [coach, player, parent] {
        assert_eq!(member.list_notification_kinds().await, ["goalCompleted"]);
    }
}
