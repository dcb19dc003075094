//! An id of another team inside a request body answers 404, even for an admin.

use super::{Caller, OPERATIONS, Scenario, build_json_body};
use crate::support::*;

/// Each line names a test, the operation, the collection of the foreign id, the expected error
/// code, and the fields that carry the id.
macro_rules! define_cases {
    ($($name:ident: $operation:ident, $collection:literal, $code:literal, $fields:expr;)+) => {$(
        #[tokio::test]
        async fn $name() {
            let response = send_foreign_id(stringify!($operation), $collection, $fields).await;
            response.assert_error(404, $code);
        }
    )+};
}

define_cases! {
    new_session_id: create_session, "/sessions", "session_not_found", |id| json!({ "id": id });
    new_session_player: create_session, "/players", "player_not_found",
        |id| json!({ "playerId": id });
    new_session_drill: create_session, "/drills", "drill_not_found", |id| json!({ "drillId": id });
    new_session_equipment: create_session, "/equipment", "equipment_not_found",
        |id| json!({ "equipmentId": id });
    edited_session_drill: update_session, "/drills", "drill_not_found",
        |id| json!({ "drillId": id });
    edited_session_equipment: update_session, "/equipment", "equipment_not_found",
        |id| json!({ "equipmentId": id });
    invited_player: create_invite, "/players", "player_not_found", |id| json!({ "playerId": id });
    invite_linked_player: create_invite, "/players", "player_not_found", build_parent_fields;
    member_linked_player: update_member, "/players", "player_not_found", build_parent_fields;
    new_goal_participant: create_goal, "/players", "player_not_found",
        |id| json!({ "participantIds": [id] });
    edited_goal_participant: replace_goal, "/players", "player_not_found",
        |id| json!({ "participantIds": [id] });
    new_plan_player: create_plan, "/players", "player_not_found", |id| json!({ "playerIds": [id] });
    edited_plan_player: replace_plan, "/players", "player_not_found",
        |id| json!({ "playerIds": [id] });
    new_plan_drill: create_plan, "/drills", "drill_not_found", |id| build_plan(id, json!({}));
    edited_plan_drill: replace_plan, "/drills", "drill_not_found", |id| build_plan(id, json!({}));
    draft_plan_drill: compute_throw_load, "/drills", "drill_not_found",
        |id| build_plan(id, json!({}));
    feedback_media: create_feedback, "/media", "media_not_found",
        |id| json!({ "mediaId": id, "positionSec": 0 });
}

fn build_parent_fields(player_id: Uuid) -> Value {
    json!({ "role": "parent", "linkedPlayerIds": [player_id] })
}

async fn send_foreign_id(
    operation_id: &str,
    collection: &str,
    build_fields: fn(Uuid) -> Value,
) -> TestResponse {
    let app = TestApp::spawn_on_shared_database().await;
    let foreign_id = Scenario::new(&app).await.create_resource(collection).await;
    let scenario = Scenario::new(&app).await;
    let (admin, email) = scenario.create_caller(Caller::Admin).await;
    let path = scenario.prepare_path(operation_id).await;
    let body = merge_json(
        build_json_body(&scenario, operation_id, &email).await,
        build_fields(foreign_id),
    );

    admin.build_request(OPERATIONS[operation_id].method.clone(), path).json(&body).await
}
