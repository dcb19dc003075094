use askama::Template;
use chrono::Months;
use sea_orm::DatabaseConnection;

use crate::domain::calendar::{add_days, to_local_date};
use crate::features::invites::issuing::{InviteDraft, issue_invite};
use crate::infrastructure::mailer::Mail;
use crate::jobs::queue::{Job, enqueue_job};
use crate::prelude::*;

/// The first season starts early enough to hold backdated sessions.
const SEASON_LEAD_DAYS: i64 = 30;

pub async fn list_submitted_requests(
    database: &DatabaseConnection,
) -> ApiResult<Vec<access_request::Model>> {
    Ok(access_request::Entity::find()
        .filter(access_request::Column::Status.eq(AccessRequestStatus::Submitted))
        .order_by_asc(access_request::Column::CreatedAt)
        .all(database)
        .await?)
}

/// Creates the team and queues the admin's invite.
pub async fn approve_request(
    database: &DatabaseConnection,
    id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<invite::Model> {
    let transaction = database.begin().await?;
    let request = record_decision(&transaction, id, AccessRequestStatus::Approved).await?;
    let season_start = add_days(to_local_date(now, &request.time_zone), -SEASON_LEAD_DAYS);
    let team = team::ActiveModel {
        id: Set(Uuid::new_v4()),
        name: Set(request.team_name),
        level: Set(request.level),
        season_start: Set(season_start),
        season_end: Set(add_days(season_start + Months::new(12), -1)),
        is_season_confirmed: Set(false),
        time_zone: Set(request.time_zone),
        created_at: Set(now),
    };
    let team = team.insert(&transaction).await?;
    let draft = InviteDraft {
        email: request.email,
        role: Role::Admin,
        player_id: None,
        linked_player_ids: Vec::new(),
    };
    let invite = issue_invite(&transaction, team.id, draft, now).await?;
    transaction.commit().await?;
    Ok(invite)
}

pub async fn decline_request(
    database: &DatabaseConnection,
    id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let transaction = database.begin().await?;
    record_decision(&transaction, id, AccessRequestStatus::Declined).await?;
    enqueue_job(&transaction, Job::SendAccessRequestDeclined { access_request_id: id }, now)
        .await?;
    Ok(transaction.commit().await?)
}

async fn record_decision(
    transaction: &DatabaseTransaction,
    id: Uuid,
    status: AccessRequestStatus,
) -> ApiResult<access_request::Model> {
    let request = access_request::Entity::find_by_id(id)
        .lock_exclusive()
        .one(transaction)
        .await?
        .ok_or_else(|| ApiError::not_found("access_request"))?;
    if request.status != AccessRequestStatus::Submitted {
        let message = format!("access request {id} already has the status {:?}", request.status);
        return Err(ApiError::conflict("access_request_decided", message));
    }
    let mut request = request.into_active_model();
    request.status = Set(status);
    Ok(request.update(transaction).await?)
}

#[derive(Template)]
enum DeclinedMail<'a> {
    #[template(path = "mail/access_request_declined.txt")]
    Text { request: &'a access_request::Model },
    #[template(path = "mail/access_request_declined.html")]
    Html { request: &'a access_request::Model },
}

pub async fn send_declined_mail(state: &AppState, id: Uuid) -> anyhow::Result<()> {
    let Some(request) = &access_request::Entity::find_by_id(id).one(&state.database).await? else {
        return Ok(());
    };
    let mail = Mail {
        recipient: request.email.clone(),
        subject: "About your Cagework request".into(),
        text: DeclinedMail::Text { request }.render()?,
        html: DeclinedMail::Html { request }.render()?,
        unsubscribe_url: None,
    };
    Ok(state.mailer.send_mail(mail).await?)
}
