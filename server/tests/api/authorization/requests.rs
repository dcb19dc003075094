//! A valid request for each operation, so that only the caller decides the status.

use std::sync::LazyLock;

use super::{Caller, OPERATIONS, Scenario};
use crate::support::*;

const ROSTER_TEXT: &str = "Name\nKai Lee\n";
const PASSWORD: &str = "correct horse";

static VIDEO: LazyLock<Vec<u8>> = LazyLock::new(|| create_video(0.2, &[]));

pub async fn send_operation(
    scenario: &Scenario<'_>,
    operation_id: &str,
    caller: Caller,
) -> TestResponse {
    let (client, email) = scenario.create_caller(caller).await;
    let path = scenario.prepare_path(operation_id).await;
    let operation = &OPERATIONS[operation_id];
    let request = client.build_request(operation.method.clone(), &path);
    match operation_id {
        "upload_session_media" => client.upload_file(path, Uuid::new_v4(), create_photo()).await,
        "upload_drill_video" => client.upload_file(path, Uuid::new_v4(), VIDEO.clone()).await,
        "preview_roster_file" => client.upload_file(path, Uuid::new_v4(), ROSTER_TEXT.into()).await,
        "preview_roster_text" => request.text(ROSTER_TEXT).await,
        _ if operation.definition["requestBody"].is_null() => request.await,
        _ => request.json(&build_json_body(scenario, operation_id, &email).await).await,
    }
}

/// `email` belongs to the caller's account.
pub async fn build_json_body(scenario: &Scenario<'_>, operation_id: &str, email: &str) -> Value {
    let Scenario { app, owner, .. } = scenario;
    match operation_id {
        "accept_invite" | "preview_invite" => {
            build_acceptance(&scenario.create_invite(email).await, json!({}))
        }
        "add_player" | "update_member" => json!({ "displayName": "Kai Lee" }),
        "create_access_request" => build_access_request(json!({})),
        "create_drill" | "update_drill" => build_drill(json!({})),
        "create_equipment" | "update_equipment" => json!({ "type": "bat", "label": "Ash bat" }),
        "create_feedback" => json!({ "body": "Good turn" }),
        "create_goal" | "replace_goal" => build_goal(json!({})),
        "create_invite" => build_invite(json!({})),
        "create_pairing_code" => json!({}),
        "create_plan" | "replace_plan" | "compute_throw_load" => {
            build_plan(app.find_drill_id("Tee work").await, json!({}))
        }
        "create_session" => owner.build_session(json!({ "playerId": owner.id })).await,
        "import_roster" => json!({ "rows": [{ "displayName": "Kai Lee" }] }),
        "mark_notifications_read" => json!({ "throughSequence": 1 }),
        "pair_device" => owner.create_pairing_code().await,
        "report_session" => json!({ "reason": "Wrong video" }),
        "send_sign_in_code" => json!({ "email": email }),
        "set_password" => json!({ "password": PASSWORD }),
        "sign_in_with_password" => {
            let credentials = json!({ "email": owner.email, "password": PASSWORD });
            owner.put("/me/password", credentials.clone()).await.assert_status_no_content();
            credentials
        }
        "update_preferences" => json!({ "nudges": false }),
        "update_session" => json!({ "reps": 30 }),
        "update_team" => build_team_settings(json!({})),
        "verify_sign_in_code" => {
            json!({ "email": email, "code": app.request_sign_in_code(email).await })
        }
        _ => panic!("no request body for the operation {operation_id}"),
    }
}
