use std::cmp::Reverse;

use askama::Template;
use num_format::{Locale, ToFormattedString};
use sea_orm::DatabaseConnection;

use super::select_subscribers;
use crate::domain::calendar::DateRange;
use crate::features::analytics::select_new_bests;
use crate::features::arm_care::flags::{ArmCareFlag, load_team_flags};
use crate::features::players::standings::{PlayerStanding, load_standings};
use crate::features::roster::links::find_linked_player_ids;
use crate::infrastructure::mailer::Mail;
use crate::prelude::*;

const MAX_LEADER_COUNT: usize = 5;

struct Digest {
    team_name: String,
    week_label: String,
    is_for_coach: bool,
    total_reps: i64,
    session_count: i64,
    /// The leaders for a coach; every linked player for a parent.
    players: Vec<PlayerStanding>,
    bests: Vec<BestLine>,
    flags: Vec<ArmCareFlag>,
    /// Empty for a parent.
    inactive_names: Vec<String>,
}

struct BestLine {
    player_name: String,
    drill_name: String,
    value: String,
}

#[derive(Template)]
enum DigestMail<'a> {
    #[template(path = "mail/weekly_digest.txt")]
    Text { digest: &'a Digest, unsubscribe_url: &'a str },
    #[template(path = "mail/weekly_digest.html")]
    Html { digest: &'a Digest, unsubscribe_url: &'a str },
}

/// Reads the recipient's role and links when sending, and skips one who has lost access.
pub async fn send_digest_mail(state: &AppState, digest_id: Uuid) -> anyhow::Result<()> {
    let database = &state.database;
    let Some(row) = weekly_digest::Entity::find_by_id(digest_id).one(database).await? else {
        return Ok(());
    };
    let subscriber = select_subscribers()
        .filter(membership::Column::Id.eq(row.membership_id))
        .find_both_related(user::Entity)
        .one(database)
        .await?;
    let Some((recipient, user)) = subscriber else { return Ok(()) };
    let Some(team) = recipient.find_related(team::Entity).one(database).await? else {
        return Ok(());
    };

    let digest = &load_digest(
        database,
        &recipient,
        team,
        DateRange::week_of(row.week_start),
        state.clock.now(),
    )
    .await?;
    let unsubscribe_url =
        &state.config.build_public_url(&format!("/weekly-digests/{digest_id}/unsubscribe"));
    let mail = Mail {
        recipient: user.email,
        subject: format!("{}: the week of {}", digest.team_name, digest.week_label),
        text: DigestMail::Text { digest, unsubscribe_url }.render()?,
        html: DigestMail::Html { digest, unsubscribe_url }.render()?,
        unsubscribe_url: Some(unsubscribe_url.clone()),
    };
    Ok(state.mailer.send_mail(mail).await?)
}

async fn load_digest(
    database: &DatabaseConnection,
    recipient: &membership::Model,
    team: team::Model,
    week: DateRange,
    now: DateTime<Utc>,
) -> ApiResult<Digest> {
    let is_for_coach = recipient.role.is_coach();
    let linked_player_ids = find_linked_player_ids(database, recipient.id).await?;
    let is_visible = |player_id| is_for_coach || linked_player_ids.contains(&player_id);

    let mut players = load_standings(database, team.id, week, now).await?;
    players.retain(|standing| is_visible(standing.player.player_id));
    players.sort_by_key(|standing| Reverse(standing.reps));
    let mut flags =
        load_team_flags(database, team.id, arm_care_flag::Column::WeekStart.eq(week.start)).await?;
    flags.retain(|flag| is_visible(flag.player.player_id));

    let mut digest = Digest {
        team_name: team.name,
        week_label: format!("{} – {}", week.start.format("%b %-d"), week.end.format("%b %-d")),
        is_for_coach,
        total_reps: players.iter().map(|standing| standing.reps).sum(),
        session_count: players.iter().map(|standing| standing.session_count).sum(),
        bests: load_best_lines(database, team.id, week, &players).await?,
        players,
        flags,
        inactive_names: Vec::new(),
    };
    if is_for_coach {
        digest.inactive_names = digest
            .players
            .extract_if(.., |standing| standing.session_count == 0)
            .map(|standing| standing.player.player_name)
            .collect();
        digest.players.truncate(MAX_LEADER_COUNT);
    }
    Ok(digest)
}

/// Lists the week's final best of each of `players`, by drill and metric.
async fn load_best_lines(
    database: &DatabaseConnection,
    team_id: Uuid,
    week: DateRange,
    players: &[PlayerStanding],
) -> ApiResult<Vec<BestLine>> {
    let bests = select_new_bests(team_id, week)
        .order_by_desc(session::Column::ReceiptSequence)
        .find_both_related(drill::Entity)
        .all(database)
        .await?;
    let lines = bests
        .into_iter()
        .unique_by(|(best, _)| (best.player_id, best.drill_id, best.metric))
        .filter_map(|(best, drill)| {
            let standing =
                players.iter().find(|standing| standing.player.player_id == best.player_id)?;
            let unit = match best.metric {
                Metric::ExitVeloMph | Metric::ThrowVeloMph => "mph",
                Metric::DistanceFt => "ft",
                Metric::RepTimeSec => "s",
            };
            Some(BestLine {
                player_name: standing.player.player_name.clone(),
                drill_name: drill.name,
                value: format!("{} {unit}", best.value),
            })
        });
    Ok(lines.collect())
}

fn describe_flag(flag: &ArmCareFlag) -> String {
    let cause = match flag.reason {
        FlagReason::Volume => "",
        FlagReason::Spike if flag.baseline_reps == Some(0.0) => ", throwing again after time off",
        FlagReason::Spike => ", well above their usual week",
    };
    format!("{} in 7 days{cause}", format_count(&flag.throw_reps, "throw"))
}

fn format_count(count: &i64, noun: &str) -> String {
    format!(
        "{} {noun}{}",
        count.to_formatted_string(&Locale::en),
        if *count == 1 { "" } else { "s" }
    )
}
