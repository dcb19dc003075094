use super::preferences::select_recipients;
use crate::entities::notification::Column;
use crate::entities::notification_preference::Column as Preference;
use crate::prelude::*;

#[derive(Clone, Copy)]
pub enum NotificationSubject {
    HighFive { actor_id: Uuid, session_id: Uuid },
    Nudge { actor_id: Uuid, player_id: Uuid, team_date: NaiveDate },
    GoalCompleted { goal_id: Uuid, target_reps: Option<i32> },
    ArmCareFlag { player_id: Uuid, flag_id: Uuid },
    Feedback { actor_id: Uuid, player_id: Uuid, session_id: Uuid, feedback_id: Uuid },
    Report { actor_id: Uuid, player_id: Uuid, session_id: Uuid, report_id: Uuid },
}

impl NotificationSubject {
    /// Reports concern children's safety, and cannot be turned off.
    fn preference(self) -> Option<Preference> {
        match self {
            Self::HighFive { .. } => Some(Preference::HighFives),
            Self::Nudge { .. } => Some(Preference::Nudges),
            Self::GoalCompleted { .. } => Some(Preference::Goals),
            Self::ArmCareFlag { .. } => Some(Preference::ArmCare),
            Self::Feedback { .. } => Some(Preference::Feedback),
            Self::Report { .. } => None,
        }
    }

    fn to_columns(self) -> notification::ActiveModel {
        let mut row: notification::ActiveModel = Default::default();
        let (kind, deduplication_key) = match self {
            Self::HighFive { actor_id, session_id } => {
                row.actor_id = Set(Some(actor_id));
                row.session_id = Set(Some(session_id));
                (NotificationKind::HighFive, format!("{session_id}:{actor_id}"))
            }
            Self::Nudge { actor_id, player_id, team_date } => {
                row.actor_id = Set(Some(actor_id));
                row.player_id = Set(Some(player_id));
                (NotificationKind::Nudge, format!("{player_id}:{team_date}"))
            }
            Self::GoalCompleted { goal_id, target_reps } => {
                row.goal_id = Set(Some(goal_id));
                (NotificationKind::GoalCompleted, format!("{goal_id}:{}", target_reps.unwrap_or(0)))
            }
            Self::ArmCareFlag { player_id, flag_id } => {
                row.player_id = Set(Some(player_id));
                row.flag_id = Set(Some(flag_id));
                (NotificationKind::ArmCareFlag, flag_id.to_string())
            }
            Self::Feedback { actor_id, player_id, session_id, feedback_id } => {
                row.actor_id = Set(Some(actor_id));
                row.player_id = Set(Some(player_id));
                row.session_id = Set(Some(session_id));
                row.feedback_id = Set(Some(feedback_id));
                (NotificationKind::Feedback, feedback_id.to_string())
            }
            Self::Report { actor_id, player_id, session_id, report_id } => {
                row.actor_id = Set(Some(actor_id));
                row.player_id = Set(Some(player_id));
                row.session_id = Set(Some(session_id));
                (NotificationKind::Report, report_id.to_string())
            }
        };
        notification::ActiveModel {
            kind: Set(kind),
            deduplication_key: Set(deduplication_key),
            ..row
        }
    }
}

/// Notifies the active members among `recipient_ids` who have this kind turned on, and who have
/// not been notified of the same subject before.
pub async fn send_notifications(
    transaction: &DatabaseTransaction,
    recipient_ids: Vec<Uuid>,
    subject: NotificationSubject,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let recipients = select_recipients(subject.preference())
        .filter(membership::Column::Id.eq_any(recipient_ids))
        .select_only()
        .columns([membership::Column::Id, membership::Column::UserId])
        .into_tuple::<(Uuid, Uuid)>()
        .all(transaction)
        .await?;
    let skip_duplicate =
        OnConflict::columns([Column::RecipientId, Column::Kind, Column::DeduplicationKey])
            .do_nothing()
            .to_owned();
    for (recipient_id, user_id) in recipients {
        let notification_id = Uuid::new_v4();
        let row = notification::ActiveModel {
            id: Set(notification_id),
            recipient_id: Set(recipient_id),
            created_at: Set(now),
            ..subject.to_columns()
        };
        let row_count = notification::Entity::insert(row)
            .on_conflict(skip_duplicate.clone())
            .exec_without_returning(transaction)
            .await?;
        if row_count > 0 {
            publish_event(
                transaction,
                user_id,
                Event::Notification { notification_id, recipient_id },
            )
            .await?;
        }
    }
    Ok(())
}
