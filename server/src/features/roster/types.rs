use chrono::Datelike;
use serde_with::rust::double_option;

use super::links::ParentLinks;
use crate::prelude::*;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Membership {
    pub id: Uuid,
    team_id: Uuid,
    role: Role,
    status: MembershipStatus,
    display_name: String,
    jersey_number: Option<i32>,
    position: Option<String>,
    throws: Option<ThrowingHand>,
    time_zone: String,
    /// A parent's active players.
    linked_player_ids: Vec<Uuid>,
    /// False for a player without an email address.
    has_user: bool,
    /// Only for coaches, and in `GET /me`.
    #[serde(skip_serializing_if = "Option::is_none")]
    email: Option<String>,
    /// `YYYY-MM`. Only for the player, linked parents and coaches.
    #[serde(skip_serializing_if = "Option::is_none")]
    birth_month: Option<String>,
    /// Only for coaches.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub guardian_consent: Option<GuardianConsent>,
}

impl Membership {
    pub fn new(member: membership::Model, email: Option<String>, links: &ParentLinks) -> Self {
        Self {
            id: member.id,
            team_id: member.team_id,
            role: member.role,
            status: member.status,
            display_name: member.display_name,
            jersey_number: member.jersey_number,
            position: member.position,
            throws: member.throws,
            time_zone: member.time_zone,
            linked_player_ids: links.get(&member.id).cloned().unwrap_or_default(),
            has_user: member.user_id.is_some(),
            email,
            birth_month: member.birth_month.map(|month| month.format("%Y-%m").to_string()),
            guardian_consent: None,
        }
    }

    pub fn redact_for(self, caller: &CurrentMembership) -> Self {
        Self {
            email: self.email.filter(|_| caller.is_coach()),
            guardian_consent: self.guardian_consent.filter(|_| caller.is_coach()),
            birth_month: self.birth_month.filter(|_| caller.can_view_private_data(self.id)),
            ..self
        }
    }
}

#[derive(DerivePartialModel, Serialize, ToSchema)]
#[sea_orm(entity = "guardian_consent::Entity")]
#[serde(rename_all = "camelCase")]
pub struct GuardianConsent {
    #[serde(skip)]
    pub player_id: Uuid,
    guardian_name: String,
    notice_version: i32,
    consented_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct NewPlayer {
    #[schema(min_length = 1, max_length = 80)]
    #[validate(length(min = 1, max = 80))]
    pub display_name: String,
    #[schema(minimum = 0, maximum = 999)]
    #[validate(range(min = 0, max = 999))]
    pub jersey_number: Option<i32>,
    #[schema(max_length = 80)]
    #[validate(length(max = 80))]
    pub position: Option<String>,
    pub throws: Option<ThrowingHand>,
    pub birth_month: Option<BirthMonth>,
}

/// An absent field stays as it is; `null` clears an optional one.
#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct MembershipChanges {
    pub role: Option<Role>,
    #[schema(min_length = 1, max_length = 80)]
    #[validate(length(min = 1, max = 80))]
    pub display_name: Option<String>,
    #[serde(default, with = "double_option")]
    #[schema(value_type = Option<i32>, minimum = 0, maximum = 999)]
    #[validate(range(min = 0, max = 999))]
    pub jersey_number: Option<Option<i32>>,
    #[serde(default, with = "double_option")]
    #[schema(value_type = Option<String>, max_length = 80)]
    #[validate(length(max = 80))]
    pub position: Option<Option<String>>,
    #[serde(default, with = "double_option")]
    #[schema(value_type = Option<ThrowingHand>)]
    pub throws: Option<Option<ThrowingHand>>,
    #[serde(default, with = "double_option")]
    #[schema(value_type = Option<BirthMonth>)]
    pub birth_month: Option<Option<BirthMonth>>,
    /// Replaces a parent's players.
    pub linked_player_ids: Option<Vec<Uuid>>,
}

/// `YYYY-MM`.
#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String, examples("2014-04"))]
pub struct BirthMonth(NaiveDate);

impl TryFrom<String> for BirthMonth {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        format!("{text}-01").parse().map(Self).map_err(|_| "expected YYYY-MM")
    }
}

/// Returns the first day of the month, which is how it is stored.
pub fn resolve_birth_month(
    birth_month: Option<BirthMonth>,
    today: NaiveDate,
) -> ApiResult<Option<NaiveDate>> {
    match birth_month {
        Some(BirthMonth(date)) if date > today || date.year() < 1900 => {
            let message =
                format!("birthMonth must be between 1900 and today, got {}", date.format("%Y-%m"));
            Err(ApiError::invalid_field("birthMonth", message))
        }
        _ => Ok(birth_month.map(|month| month.0)),
    }
}
