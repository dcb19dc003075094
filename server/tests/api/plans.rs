use crate::support::*;

async fn build_tee_plan(app: &TestApp, overrides: Value) -> Value {
    build_plan(app.find_drill_id("Tee work").await, overrides)
}

async fn get_grid_rows(client: &Client, plan_id: Uuid) -> Value {
    client.get_json(format!("/plans/{plan_id}/completion")).await["rows"].take()
}

#[tokio::test]
async fn ordinary_sessions_complete_an_item_at_its_target() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let plan_id = coach.create_resource("/plans", build_tee_plan(&app, json!({})).await).await;

    for (reps, is_complete) in [(24, false), (1, true)] {
        player.log_reps(reps).await;
        let wednesday = &get_grid_rows(&coach, plan_id).await[0]["days"][2];
        assert_eq!(wednesday["items"][0]["isComplete"], is_complete);
    }
}

#[tokio::test]
async fn work_is_assigned_on_its_weekdays_within_the_plans_dates() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    coach.create_resource("/plans", build_tee_plan(&app, json!({})).await).await;

    let work = player.get_json(format!("/players/{}/assigned-work", player.id)).await;

    let days = work["items"].as_array().unwrap().iter();
    let dates: Vec<_> =
        days.filter(|day| day["items"] != json!([])).map(|day| &day["date"]).collect();
    assert_eq!(dates, ["2027-03-15", "2027-03-17", "2027-03-22", "2027-03-24"]);
}

#[tokio::test]
async fn plan_for_chosen_players_has_only_their_rows() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    team.add_player().await;
    let plan = build_tee_plan(&app, json!({ "playerIds": [player.id] })).await;

    let rows = get_grid_rows(&coach, coach.create_resource("/plans", plan).await).await;

    assert_eq!(collect_field(&rows, "playerId"), [json!(player.id)]);
}

#[tokio::test]
async fn parent_and_player_see_only_their_own_row() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let parent = team.add_parent(&[player.id]).await;
    team.add_player().await;
    let plan_id = coach.create_resource("/plans", build_tee_plan(&app, json!({})).await).await;

    for member in [&parent, &player] {
        assert_eq!(
            collect_field(&get_grid_rows(member, plan_id).await, "playerId"),
            [json!(player.id)]
        );
    }
}

#[tokio::test]
async fn editing_changes_today_and_no_past_day() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    team.add_player().await;
    let plan_id = coach.create_resource("/plans", build_tee_plan(&app, json!({})).await).await;

    let edited_plan = build_plan(app.find_drill_id("Soft toss").await, json!({}));
    coach.put(format!("/plans/{plan_id}"), edited_plan).await.assert_status_ok();

    let days = &get_grid_rows(&coach, plan_id).await[0]["days"];
    assert_eq!(collect_field(&days[0]["items"], "drillName"), ["Tee work"]);
    assert_eq!(collect_field(&days[2]["items"], "drillName"), ["Soft toss"]);
}

#[tokio::test]
async fn past_start_date_cannot_move() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let plan_id = coach.create_resource("/plans", build_tee_plan(&app, json!({})).await).await;

    let edited_plan = build_tee_plan(&app, json!({ "startDate": "2027-03-17" })).await;

    coach.put(format!("/plans/{plan_id}"), edited_plan).await.assert_error(422, "plan_past_locked");
}

#[tokio::test]
async fn throw_load_exceeds_the_limit_above_300_a_week() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let drill_id = app.find_drill_id("Long toss").await;

    for (reps, exceeds_limit) in [(100, false), (101, true)] {
        let items = json!([{ "drillId": drill_id, "targetReps": reps, "weekdays": [1, 3, 5] }]);
        let load = coach.post("/plans/throw-load", json!({ "items": items })).await.into_json();
        assert_eq!(load["exceedsLimit"], exceeds_limit);
    }
}

#[tokio::test]
async fn unshared_drill_cannot_be_assigned() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let drill_id = coach.create_resource("/drills", build_drill(json!({ "shared": false }))).await;

    coach
        .post("/plans", build_plan(drill_id, json!({})))
        .await
        .assert_error(422, "drill_not_shared");
}

#[tokio::test]
async fn assigned_drill_cannot_be_unshared() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let drill_id = coach.create_resource("/drills", build_drill(json!({}))).await;
    coach.create_resource("/plans", build_plan(drill_id, json!({}))).await;

    let response = coach.patch(format!("/drills/{drill_id}"), json!({ "shared": false })).await;

    response.assert_error(422, "drill_in_plan");
}
