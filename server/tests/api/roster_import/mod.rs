mod preview;

use crate::support::*;

async fn import_siblings(coach: &Client) -> Value {
    let text = format!(
        "Name\tJersey\tEmail\tParent email
        Kai Lee\t7\tkai@example.org\t{INVITED_EMAIL}
        Mia Lee\t8\t\t{INVITED_EMAIL}"
    );
    let preview = coach.build_request(Method::POST, "/roster/import/preview-text").text(text).await;
    coach.post("/roster/import", preview.into_json()).await.into_json()
}

async fn accept_first_invite(app: &TestApp, email: &str, profile: Value) -> Value {
    let client = app.sign_in(email).await;
    let invite = &client.get_json("/me").await["pendingInvites"][0];
    client.post("/invites/accept", build_acceptance(invite, profile)).await.into_json()
}

#[tokio::test]
async fn parent_of_siblings_accepts_one_invite_for_both() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;

    let result = import_siblings(&coach).await;

    assert_eq!(result, json!({ "addedPlayerCount": 2, "inviteCount": 2 }));
    let parent = accept_first_invite(&app, INVITED_EMAIL, json!({})).await;
    assert_eq!(parent["linkedPlayerIds"].as_array().unwrap().len(), 2);
}

#[tokio::test]
async fn importing_again_adds_nothing() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    import_siblings(&coach).await;

    assert_eq!(import_siblings(&coach).await, json!({ "addedPlayerCount": 0, "inviteCount": 0 }));
}

#[tokio::test]
async fn importing_again_adds_nothing_after_members_joined_under_other_names() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    import_siblings(&coach).await;
    accept_first_invite(&app, INVITED_EMAIL, json!({ "displayName": "Mei Lee" })).await;
    accept_first_invite(&app, "kai@example.org", json!({ "displayName": "Kai" })).await;

    assert_eq!(import_siblings(&coach).await, json!({ "addedPlayerCount": 0, "inviteCount": 0 }));
}

#[tokio::test]
async fn erasure_removes_the_imported_name() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let admin = team.add_admin().await;
    import_siblings(&admin).await;
    let player_id = get_id(&admin.get_json("/roster").await["items"][1]);

    admin.post(format!("/roster/{player_id}/erase"), json!({})).await.assert_status_no_content();

    assert!(!app.dump_database().await.contains("kailee"));
}

#[tokio::test]
async fn invalid_row_is_named_by_its_index() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let rows = json!([{ "displayName": "Kai Lee" }, { "displayName": "" }]);

    coach
        .post("/roster/import", json!({ "rows": rows }))
        .await
        .assert_field_error("rows[1].displayName");
}
