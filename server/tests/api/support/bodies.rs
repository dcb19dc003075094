//! Valid request bodies, each with `overrides` applied.

use super::*;

pub const INVITED_EMAIL: &str = "invited@example.org";

pub fn build_access_request(overrides: Value) -> Value {
    let defaults = json!({
        "name": "Dana Ortiz", "email": INVITED_EMAIL, "teamName": "Otters",
        "level": "highSchool", "rosterSize": 14, "timeZone": "America/Chicago",
    });
    merge_json(defaults, overrides)
}

pub fn build_invite(overrides: Value) -> Value {
    merge_json(json!({ "email": INVITED_EMAIL, "role": "player" }), overrides)
}

pub fn build_acceptance(invite: &Value, overrides: Value) -> Value {
    let defaults = json!({ "code": invite["code"], "displayName": "Kai Lee", "timeZone": "UTC" });
    merge_json(defaults, overrides)
}

pub fn build_drill(overrides: Value) -> Value {
    merge_json(json!({ "name": "Fence drill", "category": "hitting", "shared": true }), overrides)
}

/// A team goal of 500 reps in the week of `START_TIME`.
pub fn build_goal(overrides: Value) -> Value {
    let defaults = json!({
        "scope": "team", "type": "reps", "targetReps": 500,
        "startDate": "2027-03-15", "endDate": "2027-03-21",
    });
    merge_json(defaults, overrides)
}

/// 25 reps for the whole team on Mondays and Wednesdays, from the week of `START_TIME`.
pub fn build_plan(drill_id: Uuid, overrides: Value) -> Value {
    let defaults = json!({
        "name": "Spring work", "startDate": "2027-03-15", "endDate": "2027-03-28",
        "items": [{ "drillId": drill_id, "targetReps": 25, "weekdays": [1, 3] }],
    });
    merge_json(defaults, overrides)
}

pub fn build_team_settings(overrides: Value) -> Value {
    let defaults = json!({
        "name": "Hawks", "level": "highSchool", "timeZone": "America/Chicago",
        "seasonStart": "2027-02-20", "seasonEnd": "2027-08-31",
    });
    merge_json(defaults, overrides)
}
