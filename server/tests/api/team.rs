use crate::authorization::Scenario;
use crate::support::*;

#[tokio::test]
async fn saving_the_settings_confirms_the_season() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let admin = team.add_admin().await;

    let response = admin.put("/team", build_team_settings(json!({ "name": "Owls" }))).await;

    response.assert_json_contains(&json!({ "name": "Owls", "isSeasonConfirmed": true }));
}

#[tokio::test]
async fn season_cannot_end_before_it_starts() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let admin = team.add_admin().await;

    let response =
        admin.put("/team", build_team_settings(json!({ "seasonEnd": "2027-01-01" }))).await;

    response.assert_field_error("seasonEnd");
}

#[tokio::test]
async fn deleting_a_team_deletes_its_rows_and_files_and_no_others() {
    let app = TestApp::spawn().await;
    let other_team_player = app.create_team().await.add_player().await;
    other_team_player.log_reps(25).await;
    let scenario = Scenario::new(&app).await;
    let Scenario { team, coach, owner, .. } = &scenario;
    for collection in
        ["/arm-care-flags", "/equipment", "/feedback", "/goals", "/invites", "/media", "/reports"]
    {
        scenario.create_resource(collection).await;
    }
    let drill_id = scenario.create_resource("/drills").await;
    coach.create_resource("/plans", build_plan(drill_id, json!({ "playerIds": [owner.id] }))).await;
    owner.log_session(json!({ "drillId": drill_id, "exitVeloMph": 80 })).await;
    owner.pair_device().await;

    team.add_admin().await.delete("/team").await.assert_status_no_content();
    app.run_due_jobs().await;

    let rows = app.dump_database().await;
    assert!(!rows.contains(&team.id().to_string()) && !rows.contains(&owner.id.to_string()));
    assert!(app.list_media_files().is_empty());
    assert_eq!(other_team_player.list_field("/feed", "kind").await, ["session"]);
}
