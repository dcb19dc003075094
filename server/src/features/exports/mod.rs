//! Sessions as CSV, streamed in batches.

use axum::body::Body;
use axum::http::header;
use axum::response::IntoResponse;
use futures_util::{StreamExt, stream};

use crate::domain::calendar::to_local_time;
use crate::features::sessions::Session;
use crate::features::sessions::loading::load_sessions;
use crate::features::sessions::queries::select_team_sessions;
use crate::prelude::*;

const BATCH_SIZE: u64 = 500;
/// Excel reads the file as UTF-8 only if it starts with a byte-order mark.
const HEADER_LINE: &str = "\u{feff}Date,Time,Time zone,Player,Jersey,Drill,Category,Reps,\
    Exit velocity (mph),Throwing velocity (mph),Distance (ft),Rep time (s),Equipment,Notes,\
    Logged by,Session id\r\n";

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::default().routes(routes!(export_sessions))
}

/// Export the sessions that the caller may open
#[utoipa::path(get, path = "/exports/sessions.csv",
    responses((status = 200, description = "The sessions, in order of receipt",
        body = String, content_type = "text/csv")))]
async fn export_sessions(
    State(state): State<AppState>,
    caller: CurrentMembership,
) -> impl IntoResponse {
    let batches =
        stream::try_unfold((state, caller, 0), |(state, caller, after_sequence)| async move {
            let sessions = load_batch(&state, &caller, after_sequence).await?;
            let Some(last_session) = sessions.last() else { return ApiResult::Ok(None) };
            Ok(Some((
                encode_rows(&sessions)?,
                (state, caller, last_session.summary.receipt_sequence),
            )))
        });
    let headers = [
        (header::CONTENT_TYPE, "text/csv; charset=utf-8"),
        (header::CONTENT_DISPOSITION, "attachment; filename=\"cagework-sessions.csv\""),
    ];
    (headers, Body::from_stream(stream::iter([Ok(HEADER_LINE.into())]).chain(batches)))
}

async fn load_batch(
    state: &AppState,
    caller: &CurrentMembership,
    after_sequence: i64,
) -> ApiResult<Vec<Session>> {
    let mut query = select_team_sessions(caller.team.id)
        .filter(session::Column::ReceiptSequence.gt(after_sequence))
        .order_by_asc(session::Column::ReceiptSequence)
        .limit(BATCH_SIZE);
    if caller.role == Role::Parent {
        query = query.filter(session::Column::PlayerId.eq_any(caller.linked_player_ids.clone()));
    }
    load_sessions(&state.database, caller, query).await
}

fn encode_rows(sessions: &[Session]) -> anyhow::Result<Vec<u8>> {
    let mut writer = csv::WriterBuilder::new()
        .terminator(csv::Terminator::CRLF)
        .quote_style(csv::QuoteStyle::NonNumeric)
        .from_writer(Vec::new());
    for session in sessions {
        let summary = &session.summary;
        writer.serialize((
            summary.local_date,
            to_local_time(summary.performed_at, &session.time_zone).format("%H:%M").to_string(),
            &session.time_zone,
            escape_formula(&summary.player.player_name),
            summary.player.jersey_number,
            escape_formula(&summary.drill_name),
            summary.category,
            summary.reps,
            summary.exit_velo_mph,
            summary.throw_velo_mph,
            summary.distance_ft,
            summary.rep_time_sec,
            session.equipment_label.as_deref().map(escape_formula),
            session.notes.as_deref().map(escape_formula),
            summary.logged_by_name.as_deref().map(escape_formula),
            summary.id,
        ))?;
    }
    Ok(writer.into_inner()?)
}

/// A leading apostrophe makes a spreadsheet read the cell as text.
fn escape_formula(text: &str) -> String {
    if text.starts_with(['=', '+', '-', '@', '\t', '\r']) {
        format!("'{text}")
    } else {
        text.into()
    }
}
