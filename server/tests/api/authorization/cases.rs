//! The expected status of every operation for every caller. Each cell is a test, named like
//! `get_session::as_unlinked_parent`.

use itertools::Itertools;

use super::requests::send_operation;
use super::{Caller, OPERATIONS, Scenario};
use crate::support::*;

macro_rules! define_cases {
    ($($operation:ident: $($status:literal)+;)+) => {
        const COVERED_OPERATION_IDS: &[&str] = &[$(stringify!($operation)),+];

        $(mod $operation {
            const EXPECTED_STATUSES: [u16; 10] = [$($status),+];

            define_tests!($operation,
                as_signed_out SignedOut,
                as_other_team_admin OtherTeamAdmin,
                as_removed_member RemovedMember,
                as_unlinked_parent UnlinkedParent,
                as_linked_parent LinkedParent,
                as_teammate Teammate,
                as_owner Owner,
                as_paired_device PairedDevice,
                as_coach Coach,
                as_admin Admin
            );
        })+
    };
}

macro_rules! define_tests {
    ($operation:ident, $($name:ident $caller:ident),+) => {$(
        #[tokio::test]
        async fn $name() {
            let caller = super::Caller::$caller;
            let expected_status = EXPECTED_STATUSES[caller as usize];
            super::assert_status(stringify!($operation), caller, expected_status).await;
        }
    )+};
}

// The columns are in the order of `Caller`: signed out, another team's admin, removed member,
// unlinked parent, linked parent, teammate, owner, paired device, coach, admin. Where a request
// names no id, another team's admin acts on their own team.
define_cases! {
    // No token needed
    check_health:             200 200 200 200 200 200 200 200 200 200;
    create_access_request:    201 201 201 201 201 201 201 201 201 201;
    pair_device:              200 200 200 200 200 200 200 200 200 200;
    preview_invite:           200 200 200 200 200 200 200 200 200 200;
    send_sign_in_code:        204 204 204 204 204 204 204 204 204 204;
    show_invite_page:         200 200 200 200 200 200 200 200 200 200;
    show_unsubscribe_page:    200 200 200 200 200 200 200 200 200 200;
    sign_in_with_password:    200 200 200 200 200 200 200 200 200 200;
    unsubscribe_from_digest:  200 200 200 200 200 200 200 200 200 200;
    verify_sign_in_code:      200 200 200 200 200 200 200 200 200 200;
    // The account
    get_account:              401 200 200 200 200 200 200 200 200 200;
    revoke_current_token:     401 204 204 204 204 204 204 204 204 204;
    accept_invite:            401 200 200 200 200 200 200 403 200 200;
    delete_account:           401 204 204 204 204 204 204 403 204 204;
    revoke_all_tokens:        401 204 204 204 204 204 204 403 204 204;
    set_password:             401 204 204 204 204 204 204 403 204 204;
    create_pairing_code:      401 404 404 404 404 404 201 403 404 404;
    list_paired_devices:      401 404 404 404 404 404 200 403 404 404;
    revoke_paired_device:     401 404 404 404 404 404 204 403 404 404;
    // Every member
    export_sessions:          401 200 403 200 200 200 200 200 200 200;
    get_leaderboard:          401 200 403 200 200 200 200 200 200 200;
    get_preferences:          401 200 403 200 200 200 200 200 200 200;
    list_drills:              401 200 403 200 200 200 200 200 200 200;
    list_feed_items:          401 200 403 200 200 200 200 200 200 200;
    list_goals:               401 200 403 200 200 200 200 200 200 200;
    list_members:             401 200 403 200 200 200 200 200 200 200;
    list_notifications:       401 200 403 200 200 200 200 200 200 200;
    list_plans:               401 200 403 200 200 200 200 200 200 200;
    mark_notifications_read:  401 204 403 204 204 204 204 204 204 204;
    open_event_socket:        401 101 403 101 101 101 101 101 101 101;
    update_preferences:       401 200 403 200 200 200 200 200 200 200;
    add_high_five:            401 404 403 200 200 200 200 200 200 200;
    get_plan_completion:      401 404 403 200 200 200 200 200 200 200;
    list_session_feed_items:  401 404 403 200 200 200 200 200 200 200;
    remove_high_five:         401 404 403 200 200 200 200 200 200 200;
    report_session:           401 404 403 204 204 204 204 204 204 204;
    // Every member but an unlinked parent
    download_media:           401 404 403 403 200 200 200 200 200 200;
    get_goal:                 401 404 403 403 200 200 200 200 200 200;
    get_player_stats:         401 404 403 403 200 200 200 200 200 200;
    get_session:              401 404 403 403 200 200 200 200 200 200;
    list_metric_history:      401 404 403 403 200 200 200 200 200 200;
    list_player_sessions:     401 404 403 403 200 200 200 200 200 200;
    list_recent_drills:       401 404 403 403 200 200 200 200 200 200;
    // The player, linked parents and coaches
    get_player_arm_care:      401 404 403 403 200 403 200 200 200 200;
    list_assigned_work:       401 404 403 403 200 403 200 200 200 200;
    list_feedback:            401 404 403 403 200 403 200 200 200 200;
    // Players
    join_goal:                401 404 403 403 403 200 200 200 403 403;
    // The player and coaches
    create_equipment:         401 404 403 403 403 403 201 201 201 201;
    create_session:           401 404 403 403 403 403 201 201 201 201;
    delete_session:           401 404 403 403 403 403 204 204 204 204;
    delete_session_media:     401 404 403 403 403 403 204 204 204 204;
    list_equipment:           401 404 403 403 403 403 200 200 200 200;
    update_equipment:         401 404 403 403 403 403 200 200 200 200;
    update_member:            401 404 403 403 403 403 200 200 200 200;
    update_session:           401 404 403 403 403 403 200 200 200 200;
    upload_session_media:     401 404 403 403 403 403 201 201 201 201;
    // Coaches
    add_player:               401 201 403 403 403 403 403 403 201 201;
    compute_throw_load:       401 200 403 403 403 403 403 403 200 200;
    create_drill:             401 201 403 403 403 403 403 403 201 201;
    create_goal:              401 201 403 403 403 403 403 403 201 201;
    create_invite:            401 201 403 403 403 403 403 403 201 201;
    create_plan:              401 201 403 403 403 403 403 403 201 201;
    get_team_analytics:       401 200 403 403 403 403 403 403 200 200;
    import_roster:            401 200 403 403 403 403 403 403 200 200;
    list_invites:             401 200 403 403 403 403 403 403 200 200;
    list_removed_members:     401 200 403 403 403 403 403 403 200 200;
    list_reports:             401 200 403 403 403 403 403 403 200 200;
    list_team_arms:           401 200 403 403 403 403 403 403 200 200;
    preview_roster_file:      401 200 403 403 403 403 403 403 200 200;
    preview_roster_text:      401 200 403 403 403 403 403 403 200 200;
    acknowledge_flag:         401 404 403 403 403 403 403 403 204 204;
    create_feedback:          401 404 403 403 403 403 403 403 201 201;
    delete_drill_video:       401 404 403 403 403 403 403 403 204 204;
    delete_feedback:          401 404 403 403 403 403 403 403 204 204;
    delete_goal:              401 404 403 403 403 403 403 403 204 204;
    delete_plan:              401 404 403 403 403 403 403 403 204 204;
    dismiss_report:           401 404 403 403 403 403 403 403 204 204;
    nudge_player:             401 404 403 403 403 403 403 403 204 204;
    remove_member:            401 404 403 403 403 403 403 403 204 204;
    replace_goal:             401 404 403 403 403 403 403 403 200 200;
    replace_plan:             401 404 403 403 403 403 403 403 200 200;
    resend_invite:            401 404 403 403 403 403 403 403 200 200;
    restore_member:           401 404 403 403 403 403 403 403 200 200;
    revoke_invite:            401 404 403 403 403 403 403 403 204 204;
    update_drill:             401 404 403 403 403 403 403 403 200 200;
    upload_drill_video:       401 404 403 403 403 403 403 403 201 201;
    // Admins
    delete_team:              401 204 403 403 403 403 403 403 403 204;
    update_team:              401 200 403 403 403 403 403 403 403 200;
    erase_player:             401 404 403 403 403 403 403 403 403 204;
    transfer_admin_role:      401 404 403 403 403 403 403 403 403 204;
}

#[test]
fn every_operation_has_cases() {
    let uncovered_ids =
        OPERATIONS.keys().filter(|id| !COVERED_OPERATION_IDS.contains(id)).collect_vec();

    assert!(uncovered_ids.is_empty(), "add authorization cases for {uncovered_ids:?}");
}

async fn assert_status(operation_id: &str, caller: Caller, expected_status: u16) {
    let app = TestApp::spawn_on_shared_database().await;
    let scenario = Scenario::new(&app).await;
    if operation_id == "open_event_socket" {
        return assert_eq!(get_socket_status(&scenario, caller).await, expected_status);
    }

    let response = send_operation(&scenario, operation_id, caller).await;

    // The app signs the user out on `membership_inactive`, and must not on `access_denied`.
    match (expected_status, caller) {
        (403, Caller::RemovedMember) => response.assert_error(403, "membership_inactive"),
        (403, _) => response.assert_error(403, "access_denied"),
        _ => assert_eq!(response.status_code(), expected_status, "{}", response.text()),
    }
}

/// The server refuses a socket by closing it with 4000 plus the HTTP status.
async fn get_socket_status(scenario: &Scenario<'_>, caller: Caller) -> u16 {
    let (client, _) = scenario.create_caller(caller).await;
    match scenario.app.connect_socket(&client).await.receive_message().await {
        Ok(_) => 101,
        Err(close_code) => close_code - 4000,
    }
}
