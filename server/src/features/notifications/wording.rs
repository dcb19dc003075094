//! A notification stores ids, and is worded on read, so that it never holds a name.

use crate::features::players::MemberName;
use crate::prelude::*;

#[derive(DerivePartialModel)]
#[sea_orm(entity = "notification::Entity")]
pub struct NotificationRow {
    #[sea_orm(nested)]
    pub notification: notification::Model,
    #[sea_orm(nested(prefix = "actor_"), alias = "actor")]
    actor: Option<MemberName>,
    #[sea_orm(nested(prefix = "player_"), alias = "player")]
    player: Option<MemberName>,
    #[sea_orm(nested)]
    goal: Option<goal::Model>,
    #[sea_orm(from_expr = "drill::Column::Name")]
    drill_name: Option<String>,
}

impl NotificationRow {
    pub fn into_title_and_body(self) -> (String, String) {
        let is_about_recipient =
            self.notification.player_id == Some(self.notification.recipient_id);
        let actor = self.actor.map(MemberName::into_visible_name).unwrap_or_default();
        let player = self.player.map(MemberName::into_visible_name).unwrap_or_default();
        let drill = self.drill_name.unwrap_or_default();
        let possessive = if is_about_recipient { "your".into() } else { format!("{player}’s") };

        match self.notification.kind {
            NotificationKind::HighFive => (format!("{actor} gave you a high-five"), drill),
            NotificationKind::Nudge if is_about_recipient => {
                (format!("{actor} sent you a nudge"), "Got a few minutes for a drill today?".into())
            }
            NotificationKind::Nudge => {
                (format!("{actor} sent {player} a nudge"), "Even a short session counts.".into())
            }
            NotificationKind::ArmCareFlag => (
                format!("{player}’s arm may need rest"),
                "Their throwing is high this week.".into(),
            ),
            NotificationKind::Feedback => {
                (format!("{actor} left feedback"), format!("On {possessive} {drill} session"))
            }
            NotificationKind::Report => {
                (format!("{actor} reported a session"), format!("{player} · {drill}"))
            }
            NotificationKind::GoalCompleted => {
                self.goal.map(describe_completed_goal).unwrap_or_default()
            }
        }
    }
}

fn describe_completed_goal(goal: goal::Model) -> (String, String) {
    let (title, default_body) = match goal.goal_type {
        GoalType::HeadToHead => ("A head-to-head has ended", "See who came out on top."),
        GoalType::Reps | GoalType::Category => ("Goal completed", "Every rep counted."),
    };
    (title.into(), goal.title.unwrap_or_else(|| default_body.into()))
}
