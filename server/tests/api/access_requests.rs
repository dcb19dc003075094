use cagework_server::features::access_requests::review::{approve_request, decline_request};

use crate::support::*;

async fn submit_request(app: &TestApp) -> Uuid {
    app.anonymous.create_resource("/access-requests", build_access_request(json!({}))).await
}

async fn start_team(app: &TestApp) -> Client {
    approve_request(&app.state.database, submit_request(app).await, app.now()).await.unwrap();
    let admin = app.sign_in(INVITED_EMAIL).await;
    let invite = &admin.get_json("/me").await["pendingInvites"][0];
    admin.post("/invites/accept", build_acceptance(invite, json!({}))).await.assert_status_ok();
    admin
}

#[tokio::test]
async fn approved_requester_is_the_only_member_and_an_admin() {
    let app = TestApp::spawn().await;

    let admin = start_team(&app).await;

    assert_eq!(admin.list_field("/roster", "role").await, ["admin"]);
}

#[tokio::test]
async fn first_season_runs_one_year_from_30_days_before_approval() {
    let app = TestApp::spawn().await;

    let account = start_team(&app).await.get_json("/me").await;

    let team = &account["memberships"][0]["team"];
    assert_eq!([&team["seasonStart"], &team["seasonEnd"]], ["2027-02-15", "2028-02-14"]);
}

#[tokio::test]
async fn approving_twice_mails_one_invite() {
    let app = TestApp::spawn().await;
    let id = submit_request(&app).await;

    let approvals = [id, id].map(|id| approve_request(&app.state.database, id, app.now()));
    join_all(approvals).await;
    app.run_due_jobs().await;

    assert_eq!(app.smtp.list_mails(INVITED_EMAIL).len(), 1);
}

#[tokio::test]
async fn declined_requester_gets_a_mail() {
    let app = TestApp::spawn().await;

    decline_request(&app.state.database, submit_request(&app).await, app.now()).await.unwrap();
    app.run_due_jobs().await;

    assert_eq!(app.smtp.get_last_mail(INVITED_EMAIL).subject, "About your Cagework request");
}

#[tokio::test]
async fn requester_cannot_sign_in_before_approval() {
    let app = TestApp::spawn().await;
    submit_request(&app).await;

    let response = app.anonymous.post("/auth/code", json!({ "email": INVITED_EMAIL })).await;

    response.assert_error(404, "invite_not_found");
}
