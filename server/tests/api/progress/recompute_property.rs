use proptest::prelude::*;
use proptest::sample::{Index, select};
use proptest::test_runner::{RngSeed, TestRunner};
use sea_orm::ConnectionTrait;

use crate::support::*;

#[derive(Clone, Debug)]
enum Write {
    Create(SessionFields),
    Edit(Index, SessionFields),
    Delete(Index),
}

#[derive(Clone, Debug)]
struct SessionFields {
    drill_name: &'static str,
    reps: i32,
    days_ago: i64,
    exit_velocity: Option<i32>,
    rep_time: Option<i32>,
}

prop_compose! {
    fn generate_fields()(
        drill_name in select(&["Tee work", "Long toss", "Bullpen"]),
        reps in 1..400,
        days_ago in 0..8_i64,
        exit_velocity in proptest::option::of(70..76),
        rep_time in proptest::option::of(4..8),
    ) -> SessionFields {
        SessionFields { drill_name, reps, days_ago, exit_velocity, rep_time }
    }
}

fn generate_write() -> impl Strategy<Value = Write> {
    prop_oneof![
        3 => generate_fields().prop_map(Write::Create),
        2 => (any::<Index>(), generate_fields())
            .prop_map(|(index, fields)| Write::Edit(index, fields)),
        1 => any::<Index>().prop_map(Write::Delete),
    ]
}

#[test]
fn stored_progress_equals_a_recompute_from_nothing() {
    let runtime = tokio::runtime::Builder::new_current_thread().enable_all().build().unwrap();
    let _runtime_guard = runtime.enter();
    let app = runtime.block_on(TestApp::spawn());
    let mut runner = TestRunner::new(ProptestConfig {
        cases: 16,
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..ProptestConfig::default()
    });

    let result = runner.run(&proptest::collection::vec(generate_write(), 1..40), |writes| {
        let (stored, recomputed) =
            runtime.block_on(read_stored_and_recomputed_progress(&app, writes));
        prop_assert_eq!(stored, recomputed);
        Ok(())
    });

    result.unwrap();
}

async fn read_stored_and_recomputed_progress(
    app: &TestApp,
    writes: Vec<Write>,
) -> (Vec<String>, Vec<String>) {
    let player = app.create_team().await.add_player().await;
    // An arm-care baseline that only some of the generated dates are late enough to use.
    player.log_drill("Long toss", 360).await;
    app.advance_time(TimeDelta::days(38));
    apply_writes(app, &player, writes).await;
    let stored = read_progress(app).await;

    let sql = "TRUNCATE player_stats, personal_bests, milestones, arm_care_flags CASCADE";
    app.state.database.execute_unprepared(sql).await.unwrap();
    app.run_scheduled_task(ScheduledTask::RecomputeProgress).await;
    (stored, read_progress(app).await)
}

async fn apply_writes(app: &TestApp, player: &Member<'_>, writes: Vec<Write>) {
    let mut ids = Vec::new();
    for write in writes {
        match write {
            Write::Create(fields) => {
                ids.push(player.log_session(build_body(app, fields).await).await)
            }
            _ if ids.is_empty() => {}
            Write::Edit(index, fields) => {
                player.update_session(*index.get(&ids), build_body(app, fields).await).await;
            }
            Write::Delete(index) => player.delete_session(ids.remove(index.index(ids.len()))).await,
        }
    }
}

async fn build_body(app: &TestApp, fields: SessionFields) -> Value {
    json!({
        "drillId": app.find_drill_id(fields.drill_name).await,
        "reps": fields.reps,
        "performedAt": app.now() - TimeDelta::days(fields.days_ago),
        "exitVeloMph": fields.exit_velocity,
        "repTimeSec": fields.rep_time,
    })
}

/// Omits the random ids of flags, and the hidden milestone rows that only prevent a celebration.
async fn read_progress(app: &TestApp) -> Vec<String> {
    let sql = "SELECT stats::text FROM player_stats stats
        UNION ALL SELECT best::text FROM personal_bests best
        UNION ALL SELECT milestone::text FROM milestones milestone WHERE session_id IS NOT NULL
        UNION ALL SELECT (to_jsonb(flag) - 'id')::text FROM arm_care_flags flag
        ORDER BY 1";
    app.query_column(sql).await
}
