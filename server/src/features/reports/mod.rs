//! Sessions that a member has reported. A report ends when a coach dismisses it or deletes the
//! session.

use crate::features::notifications::{NotificationSubject, send_notifications};
use crate::features::players::MemberName;
use crate::features::roster::queries::find_coach_ids;
use crate::features::sessions::SessionSummary;
use crate::features::sessions::loading::load_summaries;
use crate::features::sessions::queries::find_session_for_reference;
use crate::prelude::*;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::default()
        .routes(routes!(report_session))
        .routes(routes!(list_reports))
        .routes(routes!(dismiss_report))
}

#[derive(Deserialize, ToSchema, Validate)]
struct NewReport {
    #[schema(min_length = 1, max_length = 2000)]
    #[validate(length(min = 1, max = 2000))]
    reason: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Report {
    id: Uuid,
    reporter_name: String,
    reason: String,
    created_at: DateTime<Utc>,
    session: SessionSummary,
}

#[derive(DerivePartialModel)]
#[sea_orm(entity = "report::Entity")]
struct ReportRow {
    #[sea_orm(nested)]
    report: report::Model,
    #[sea_orm(nested)]
    reporter: MemberName,
}

/// Report a session to the coaches
///
/// A second report by the same member replaces the reason.
#[utoipa::path(put, path = "/sessions/{id}/report", params(("id" = Uuid, Path)),
    request_body = NewReport, responses((status = 204, description = "Reported")))]
async fn report_session(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(session_id): Path<Uuid>,
    ValidJson(body): ValidJson<NewReport>,
) -> ApiResult<NoContent> {
    let team_id = caller.team.id;
    let transaction = state.database.begin().await?;
    let player_id = find_session_for_reference(&transaction, team_id, session_id).await?.player_id;
    let row = report::Model {
        id: Uuid::new_v4(),
        team_id,
        session_id,
        reporter_id: caller.id,
        reason: body.reason,
        created_at: caller.now,
    };
    let replace_reason =
        OnConflict::columns([report::Column::SessionId, report::Column::ReporterId])
            .update_column(report::Column::Reason)
            .to_owned();
    let report_id = report::Entity::insert(row.into_active_model())
        .on_conflict(replace_reason)
        .exec_with_returning(&transaction)
        .await?
        .id;

    let subject =
        NotificationSubject::Report { actor_id: caller.id, player_id, session_id, report_id };
    let recipient_ids = find_coach_ids(&transaction, team_id).await?;
    send_notifications(&transaction, recipient_ids, subject, caller.now).await?;
    publish_event(&transaction, team_id, Event::ReportsChanged).await?;
    transaction.commit().await?;
    Ok(NoContent)
}

/// List the open reports
#[utoipa::path(get, path = "/reports",
    responses((status = 200, description = "The newest first", body = List<Report>)))]
async fn list_reports(
    State(state): State<AppState>,
    caller: CurrentMembership,
) -> ApiResult<Json<List<Report>>> {
    caller.require_coach()?;
    let rows: Vec<ReportRow> = report::Entity::find()
        .inner_join(membership::Entity)
        .filter(report::Column::TeamId.eq(caller.team.id))
        .order_by_desc(report::Column::CreatedAt)
        .into_partial_model()
        .all(&state.database)
        .await?;
    let session_ids = rows.iter().map(|row| row.report.session_id).collect_vec();
    let sessions = load_summaries(
        &state.database,
        &caller,
        session::Entity::find().filter(session::Column::Id.eq_any(session_ids)),
    )
    .await?;

    let reports = rows.into_iter().filter_map(|ReportRow { report, reporter }| {
        let session = sessions.iter().find(|session| session.id == report.session_id)?.clone();
        Some(Report {
            id: report.id,
            reporter_name: reporter.into_visible_name(),
            reason: report.reason,
            created_at: report.created_at,
            session,
        })
    });
    Ok(Json(reports.collect()))
}

/// Dismiss a report
#[utoipa::path(delete, path = "/reports/{id}", params(("id" = Uuid, Path)),
    responses((status = 204, description = "Dismissed")))]
async fn dismiss_report(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(id): Path<Uuid>,
) -> ApiResult<NoContent> {
    let report = report::Entity::find_by_id(id)
        .filter(report::Column::TeamId.eq(caller.team.id))
        .one(&state.database)
        .await?
        .ok_or_else(|| ApiError::not_found("report"))?;
    caller.require_coach()?;
    report.delete(&state.database).await?;
    publish_event(&state.database, caller.team.id, Event::ReportsChanged).await?;
    Ok(NoContent)
}
