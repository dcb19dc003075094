//! Properties of every `GET` operation that needs a token.

use std::collections::BTreeMap;

use crate::authorization::{OPERATIONS, Scenario};
use crate::support::*;

fn list_read_operation_ids() -> impl Iterator<Item = &'static str> {
    let operations = OPERATIONS.iter().filter(|(_, operation)| {
        operation.method == Method::GET && operation.definition["security"].is_null()
    });
    operations.map(|(id, _)| *id)
}

/// Adds a player and a parent, and one more row to each list of the team. Names contain `label`.
async fn grow_team(scenario: &Scenario<'_>, label: &str) {
    let Scenario { team, coach, owner, .. } = scenario;
    let player = team.add_member(Role::Player, label).await;
    let parent = team.add_parent(&[player.id]).await;
    let drill_id = coach.create_resource("/drills", build_drill(json!({ "name": label }))).await;
    for member in [owner, &player] {
        let equipment_id = member.add_equipment(label).await;
        let fields = json!({ "drillId": drill_id, "equipmentId": equipment_id, "distanceFt": 90 });
        let session_id = member.log_session(fields).await;
        member.upload_media(session_id, create_photo()).await.assert_status_success();
        member.log_drill("Bullpen", 320).await;
        parent.give_high_five(session_id).await;
        parent.report_session(session_id, label).await;
    }
    let (player_ids, email) = ([player.id], format!("{label}@example.org"));
    let invite = json!({ "email": email, "role": "parent", "linkedPlayerIds": player_ids });
    coach.create_resource("/invites", invite).await;
    coach.create_resource("/goals", build_goal(json!({ "participantIds": player_ids }))).await;
    coach.create_resource("/plans", build_plan(drill_id, json!({}))).await;
    coach.remove_member(team.add_member(Role::Player, label).await.id).await;
}

async fn count_statements(scenario: &Scenario<'_>, paths: &[String]) -> BTreeMap<String, usize> {
    let mut counts = BTreeMap::new();
    for path in paths {
        let caller = if path.ends_with("/devices") { &scenario.owner } else { &scenario.coach };
        scenario.app.take_statement_count();
        caller.get(path).await.assert_status_ok();
        counts.insert(path.clone(), scenario.app.take_statement_count());
    }
    counts
}

#[tokio::test]
async fn statement_counts_do_not_depend_on_page_or_roster_size() {
    let app = TestApp::spawn().await;
    let scenario = Scenario::new(&app).await;
    let mut paths = Vec::new();
    for operation_id in list_read_operation_ids() {
        paths.push(scenario.prepare_path(operation_id).await);
    }
    grow_team(&scenario, "first").await;
    let small_team_counts = count_statements(&scenario, &paths).await;

    for index in 0..6 {
        grow_team(&scenario, &format!("added{index}")).await;
    }

    assert!(small_team_counts.values().all(|count| *count > 0));
    assert_eq!(count_statements(&scenario, &paths).await, small_team_counts);
}

#[tokio::test]
async fn no_read_returns_another_teams_data() {
    let app = TestApp::spawn().await;
    grow_team(&Scenario::new(&app).await, "foreign").await;
    let scenario = Scenario::new(&app).await;

    for operation_id in list_read_operation_ids() {
        let response = scenario.coach.get(scenario.prepare_path(operation_id).await).await;

        assert!(!response.text().contains("foreign"), "{operation_id}: {}", response.text());
    }
}
