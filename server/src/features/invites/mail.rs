use askama::Template;

use crate::config::Config;
use crate::domain::calendar::to_local_date;
use crate::infrastructure::mailer::{Mail, MailError};
use crate::prelude::*;

struct InviteContent<'a> {
    team_name: &'a str,
    role_phrase: &'a str,
    email: &'a str,
    code: &'a str,
    url: String,
    expiry_date: String,
}

#[derive(Template)]
enum InviteMail<'a> {
    #[template(path = "mail/invite.txt")]
    Text { invite: &'a InviteContent<'a> },
    #[template(path = "mail/invite.html")]
    Html { invite: &'a InviteContent<'a> },
}

pub fn build_invite_url(config: &Config, code: &str) -> String {
    config.build_public_url(&format!("/join/{code}"))
}

pub fn describe_role(role: Role) -> &'static str {
    match role {
        Role::Admin => "the team admin",
        Role::Coach => "a coach",
        Role::Player => "a player",
        Role::Parent => "a parent",
    }
}

/// Mails the invite if it is still due, and records the outcome for the roster.
pub async fn send_invite_mail(state: &AppState, invite_id: Uuid) -> anyhow::Result<()> {
    let invite_with_team = invite::Entity::find_by_id(invite_id)
        .find_both_related(team::Entity)
        .one(&state.database)
        .await?;
    let Some((invite, team)) = invite_with_team else { return Ok(()) };
    if invite.get_status(state.clock.now()) != InviteStatus::Pending
        || invite.delivery_status == DeliveryStatus::Sent
    {
        return Ok(());
    }

    let result = state.mailer.send_mail(build_invite_mail(&state.config, &invite, &team)?).await;
    let delivery_status = match result {
        Ok(()) => DeliveryStatus::Sent,
        Err(MailError::Transient(_)) => DeliveryStatus::Retrying,
        Err(MailError::Permanent(_)) => DeliveryStatus::Failed,
    };
    // The code differs if the invite was resent meanwhile; that mail has yet to go out.
    invite::Entity::update_many()
        .set(invite::ActiveModel { delivery_status: Set(delivery_status), ..Default::default() })
        .filter(invite::Column::Code.eq(invite.code))
        .exec(&state.database)
        .await?;
    publish_event(&state.database, team.id, Event::InvitesChanged).await?;
    Ok(result?)
}

fn build_invite_mail(
    config: &Config,
    invite: &invite::Model,
    team: &team::Model,
) -> askama::Result<Mail> {
    let content = InviteContent {
        team_name: &team.name,
        role_phrase: describe_role(invite.role),
        email: &invite.email,
        code: &invite.code,
        url: build_invite_url(config, &invite.code),
        expiry_date: to_local_date(invite.expires_at, &team.time_zone).format("%B %-d").to_string(),
    };
    Ok(Mail {
        recipient: invite.email.clone(),
        subject: format!("Join {} on Cagework", team.name),
        text: InviteMail::Text { invite: &content }.render()?,
        html: InviteMail::Html { invite: &content }.render()?,
        unsubscribe_url: None,
    })
}
