use std::collections::HashMap;

use itertools::Itertools;
use sea_orm::ConnectionTrait;

use crate::support::*;

async fn export_column(client: &Client, column: &str) -> Vec<String> {
    let bytes = client.get("/exports/sessions.csv").await.into_bytes();
    let rows = csv::Reader::from_reader(&bytes[..]).into_deserialize::<HashMap<String, String>>();
    rows.map(|row| row.unwrap().remove(column).unwrap()).collect()
}

#[tokio::test]
async fn note_that_starts_like_a_formula_is_text() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    for notes in ["=1+1", "+1", "-1", "@SUM(A1)", "\t=2"] {
        player.log_session(json!({ "notes": notes })).await;
    }

    assert_eq!(export_column(&player, "Notes").await, ["'=1+1", "'+1", "'-1", "'@SUM(A1)", "'=2"]);
}

#[tokio::test]
async fn names_that_start_like_a_formula_are_text() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_member(Role::Coach, "=A1").await;
    let player = team.add_member(Role::Player, "=A1").await;
    let drill_id = coach.create_resource("/drills", build_drill(json!({ "name": "=A1" }))).await;
    let equipment_id = player.add_equipment("=A1").await;
    let fields = json!({ "playerId": player.id, "drillId": drill_id, "equipmentId": equipment_id });
    coach.log_session(fields).await;

    for column in ["Player", "Drill", "Equipment", "Logged by"] {
        assert_eq!(export_column(&coach, column).await, ["'=A1"], "{column}");
    }
}

#[tokio::test]
async fn quotes_commas_and_line_breaks_stay_in_their_cell() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let notes = "José said \"stay back\",\nthen it clicked";
    player.log_session(json!({ "notes": notes })).await;

    assert_eq!(export_column(&player, "Notes").await, [notes]);
}

#[tokio::test]
async fn time_is_in_the_sessions_zone() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    player.log_reps(25).await;

    assert_eq!(export_column(&player, "Time").await, ["12:00"]);
}

#[tokio::test]
async fn parent_exports_only_linked_players() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let teammate = team.add_player().await;
    let parent = team.add_parent(&[player.id]).await;
    player.log_reps(10).await;
    teammate.log_reps(20).await;

    assert_eq!(export_column(&parent, "Reps").await, ["10"]);
}

#[tokio::test]
async fn export_of_several_batches_holds_each_session_once() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    player.log_reps(25).await;
    let columns = "team_id, player_id, logged_by, drill_id, reps,
        performed_at, time_zone, local_date, created_at";
    let sql = format!(
        "INSERT INTO sessions (id, {columns})
        SELECT gen_random_uuid(), {columns} FROM sessions, generate_series(1, 1000)"
    );
    app.state.database.execute_unprepared(&sql).await.unwrap();

    let ids = export_column(&player, "Session id").await;

    assert_eq!(ids.len(), 1001);
    assert!(ids.iter().all_unique());
}
