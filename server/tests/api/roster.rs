use crate::support::*;

async fn restore_member(coach: &Client, id: Uuid) {
    coach.post(format!("/roster/{id}/restore"), json!({})).await.assert_status_ok();
}

async fn can_read_on_roster(client: &Client, text: &str) -> bool {
    client.get_json("/roster").await.to_string().contains(text)
}

#[tokio::test]
async fn members_with_the_same_name_are_ordered_by_id() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_member(Role::Coach, "Alex Kim").await;
    let mut ids = vec![coach.id.to_string()];
    for _ in 0..5 {
        ids.push(team.add_member(Role::Player, "Alex Kim").await.id.to_string());
    }
    ids.sort();

    assert_eq!(coach.list_field("/roster", "id").await, ids);
}

#[tokio::test]
async fn only_coaches_see_emails() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let teammate = team.add_player().await;
    let parent = team.add_parent(&[player.id]).await;

    assert!(can_read_on_roster(&coach, &player.email).await);
    assert!(!can_read_on_roster(&teammate, "@").await);
    assert!(!can_read_on_roster(&parent, "@").await);
}

#[tokio::test]
async fn birth_month_is_visible_to_the_player_linked_parents_and_coaches() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let teammate = team.add_player().await;
    let parent = team.add_parent(&[player.id]).await;
    let unlinked_parent = team.add_parent(&[teammate.id]).await;

    coach.update_member(player.id, json!({ "birthMonth": "2014-04" })).await;

    for member in [coach, player, parent] {
        assert!(can_read_on_roster(&member, "birthMonth").await);
    }
    for member in [teammate, unlinked_parent] {
        assert!(!can_read_on_roster(&member, "birthMonth").await);
    }
}

#[tokio::test]
async fn removed_members_next_request_is_refused() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    player.get("/feed").await.assert_status_ok();

    coach.remove_member(player.id).await;

    player.get("/feed").await.assert_error(403, "membership_inactive");
}

#[tokio::test]
async fn removed_member_can_sign_in_to_delete_the_account() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    coach.remove_member(player.id).await;

    app.sign_in(&player.email).await.delete("/me").await.assert_status_no_content();
}

#[tokio::test]
async fn removed_player_is_a_former_player_in_every_response() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let teammate = team.add_player().await;
    let player = team.add_member(Role::Player, "Zuzu Quill").await;
    coach.update_member(player.id, json!({ "jerseyNumber": 77 })).await;
    coach.create_resource("/goals", build_goal(json!({}))).await;
    player.give_high_five(teammate.log_reps(25).await).await;
    teammate.report_session(player.log_reps(25).await, "Wrong video").await;

    coach.remove_member(player.id).await;

    for path in ["/feed", "/goals", "/reports", "/notifications", "/exports/sessions.csv"] {
        let text = coach.get(path).await.text();
        assert!(text.contains("Former player"), "{path}: {text}");
        assert!(
            !text.contains("Zuzu") && !text.contains(":77") && !text.contains(",77,"),
            "{path}: {text}"
        );
    }
    assert_eq!(coach.list_field("/roster/removed", "displayName").await, ["Zuzu Quill"]);
}

#[tokio::test]
async fn parent_loses_access_with_the_last_linked_player() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let sibling = team.add_player().await;
    let parent = team.add_parent(&[player.id, sibling.id]).await;

    coach.remove_member(player.id).await;
    parent.get("/feed").await.assert_status_ok();
    coach.remove_member(sibling.id).await;

    parent.get("/feed").await.assert_error(403, "membership_inactive");
}

#[tokio::test]
async fn restored_player_returns_with_history_and_parents() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let parent = team.add_parent(&[player.id]).await;
    player.log_reps(25).await;
    coach.remove_member(player.id).await;

    restore_member(&coach, player.id).await;

    assert_eq!(parent.list_field("/feed", "playerName").await, ["Pat Player"]);
}

#[tokio::test]
async fn parent_removed_by_a_coach_does_not_return_with_the_player() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let parent = team.add_parent(&[player.id]).await;
    coach.remove_member(parent.id).await;
    coach.remove_member(player.id).await;

    restore_member(&coach, player.id).await;

    parent.get("/feed").await.assert_error(403, "membership_inactive");
}

#[tokio::test]
async fn replacing_links_ends_access_to_the_previous_player() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let teammate = team.add_player().await;
    let parent = team.add_parent(&[player.id]).await;

    coach.update_member(parent.id, json!({ "linkedPlayerIds": [teammate.id] })).await;

    parent.get(format!("/players/{}/stats", player.id)).await.assert_error(403, "access_denied");
}

#[tokio::test]
async fn member_cannot_change_their_own_role_or_links() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let teammate = team.add_player().await;
    let parent = team.add_parent(&[player.id]).await;

    for changes in [json!({ "role": "player" }), json!({ "linkedPlayerIds": [teammate.id] })] {
        parent
            .patch(format!("/roster/{}", parent.id), changes)
            .await
            .assert_error(403, "access_denied");
    }
}

#[tokio::test]
async fn coach_cannot_promote_a_player() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;

    let response = coach.patch(format!("/roster/{}", player.id), json!({ "role": "coach" })).await;

    response.assert_error(403, "access_denied");
}

#[tokio::test]
async fn coach_cannot_demote_or_remove_a_coach() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let path = format!("/roster/{}", team.add_coach().await.id);

    coach.patch(&path, json!({ "role": "player" })).await.assert_error(403, "access_denied");
    coach.delete(&path).await.assert_error(403, "access_denied");
}

#[tokio::test]
async fn demotion_applies_to_the_next_request() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let admin = team.add_admin().await;
    let coach = team.add_coach().await;

    admin.update_member(coach.id, json!({ "role": "player" })).await;

    coach.get("/invites").await.assert_error(403, "access_denied");
}

#[tokio::test]
async fn user_cannot_hold_the_coach_role_twice() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let admin = team.add_admin().await;
    let coach = team.add_coach().await;
    let player = team.add_membership(&coach, Role::Player).await;

    let response = admin.patch(format!("/roster/{}", player.id), json!({ "role": "coach" })).await;

    response.assert_error(422, "duplicate_role");
}

#[tokio::test]
async fn last_admin_cannot_leave_or_be_demoted() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let admin = team.add_admin().await;
    let path = format!("/roster/{}", admin.id);

    admin.delete(&path).await.assert_error(409, "last_admin");
    admin.patch(&path, json!({ "role": "coach" })).await.assert_error(409, "last_admin");
}

#[tokio::test]
async fn one_admin_remains_when_all_leave_concurrently() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let admins = join_all((0..4).map(|_| team.add_admin())).await;

    let removals =
        admins.iter().map(|admin| admin.delete(format!("/roster/{}", admin.id)).into_future());
    let responses = join_all(removals).await;

    assert_eq!([count_status(&responses, 204), count_status(&responses, 409)], [3, 1]);
}

#[tokio::test]
async fn transfer_swaps_the_admin_and_coach_roles() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let admin = team.add_admin().await;
    let coach = team.add_coach().await;

    admin
        .post(format!("/roster/{}/transfer-admin", coach.id), json!({}))
        .await
        .assert_status_no_content();

    assert_eq!(admin.list_field("/roster", "role").await, ["coach", "admin"]);
}

#[tokio::test]
async fn erasing_a_player_removes_their_name_and_account() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let admin = team.add_admin().await;
    let player = team.add_player().await;
    player.log_reps(25).await;

    admin.post(format!("/roster/{}/erase", player.id), json!({})).await.assert_status_no_content();

    let rows = app.dump_database().await;
    assert!(!rows.contains("Pat Player") && !rows.contains(&player.email));
}

#[tokio::test]
async fn erasing_a_player_keeps_a_sibling_on_the_same_account() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let admin = team.add_admin().await;
    let player = team.add_player().await;
    let sibling = team.add_membership(&player, Role::Player).await;

    admin.post(format!("/roster/{}/erase", player.id), json!({})).await.assert_status_no_content();

    sibling.get("/feed").await.assert_status_ok();
}
