//! The PostgreSQL enum types, which are also the API's enum values.

use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
#[derive(EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema)]
#[sea_orm(rs_type = "String", db_type = "Enum", enum_name = "team_level")]
#[serde(rename_all = "camelCase")]
pub enum TeamLevel {
    #[sea_orm(string_value = "youth")]
    Youth,
    #[sea_orm(string_value = "high_school")]
    HighSchool,
    #[sea_orm(string_value = "college")]
    College,
    #[sea_orm(string_value = "other")]
    Other,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
#[derive(EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema)]
#[sea_orm(rs_type = "String", db_type = "Enum", enum_name = "role")]
#[serde(rename_all = "camelCase")]
pub enum Role {
    #[sea_orm(string_value = "admin")]
    Admin,
    #[sea_orm(string_value = "coach")]
    Coach,
    #[sea_orm(string_value = "player")]
    Player,
    #[sea_orm(string_value = "parent")]
    Parent,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
#[derive(EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema)]
#[sea_orm(rs_type = "String", db_type = "Enum", enum_name = "membership_status")]
#[serde(rename_all = "camelCase")]
pub enum MembershipStatus {
    #[sea_orm(string_value = "active")]
    Active,
    #[sea_orm(string_value = "removed")]
    Removed,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
#[derive(EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema)]
#[sea_orm(rs_type = "String", db_type = "Enum", enum_name = "throwing_hand")]
#[serde(rename_all = "camelCase")]
pub enum ThrowingHand {
    #[sea_orm(string_value = "left")]
    #[serde(rename = "L")]
    Left,
    #[sea_orm(string_value = "right")]
    #[serde(rename = "R")]
    Right,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
#[derive(EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema)]
#[sea_orm(rs_type = "String", db_type = "Enum", enum_name = "sign_in_method")]
#[serde(rename_all = "camelCase")]
pub enum SignInMethod {
    #[sea_orm(string_value = "code")]
    Code,
    #[sea_orm(string_value = "password")]
    Password,
    #[sea_orm(string_value = "pairing")]
    Pairing,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
#[derive(EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema)]
#[sea_orm(rs_type = "String", db_type = "Enum", enum_name = "invite_status")]
#[serde(rename_all = "camelCase")]
pub enum InviteStatus {
    #[sea_orm(string_value = "pending")]
    Pending,
    #[sea_orm(string_value = "accepted")]
    Accepted,
    #[sea_orm(string_value = "revoked")]
    Revoked,
    #[sea_orm(string_value = "expired")]
    Expired,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
#[derive(EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema)]
#[sea_orm(rs_type = "String", db_type = "Enum", enum_name = "delivery_status")]
#[serde(rename_all = "camelCase")]
pub enum DeliveryStatus {
    #[sea_orm(string_value = "queued")]
    Queued,
    #[sea_orm(string_value = "sent")]
    Sent,
    #[sea_orm(string_value = "retrying")]
    Retrying,
    #[sea_orm(string_value = "failed")]
    Failed,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
#[derive(EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema)]
#[sea_orm(rs_type = "String", db_type = "Enum", enum_name = "access_request_status")]
#[serde(rename_all = "camelCase")]
pub enum AccessRequestStatus {
    #[sea_orm(string_value = "submitted")]
    Submitted,
    #[sea_orm(string_value = "approved")]
    Approved,
    #[sea_orm(string_value = "declined")]
    Declined,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
#[derive(EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema)]
#[sea_orm(rs_type = "String", db_type = "Enum", enum_name = "category")]
#[serde(rename_all = "camelCase")]
pub enum Category {
    #[sea_orm(string_value = "hitting")]
    Hitting,
    #[sea_orm(string_value = "throwing")]
    Throwing,
    #[sea_orm(string_value = "fielding")]
    Fielding,
    #[sea_orm(string_value = "pitching")]
    Pitching,
    #[sea_orm(string_value = "baserunning")]
    Baserunning,
    #[sea_orm(string_value = "conditioning")]
    Conditioning,
    #[sea_orm(string_value = "arm_care")]
    #[serde(rename = "arm-care")]
    ArmCare,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
#[derive(EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema)]
#[sea_orm(rs_type = "String", db_type = "Enum", enum_name = "metric")]
#[serde(rename_all = "camelCase")]
pub enum Metric {
    #[sea_orm(string_value = "exit_velo_mph")]
    ExitVeloMph,
    #[sea_orm(string_value = "throw_velo_mph")]
    ThrowVeloMph,
    #[sea_orm(string_value = "distance_ft")]
    DistanceFt,
    #[sea_orm(string_value = "rep_time_sec")]
    RepTimeSec,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
#[derive(EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema)]
#[sea_orm(rs_type = "String", db_type = "Enum", enum_name = "equipment_type")]
#[serde(rename_all = "camelCase")]
pub enum EquipmentType {
    #[sea_orm(string_value = "bat")]
    Bat,
    #[sea_orm(string_value = "glove")]
    Glove,
    #[sea_orm(string_value = "ball")]
    Ball,
    #[sea_orm(string_value = "other")]
    Other,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
#[derive(EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema)]
#[sea_orm(rs_type = "String", db_type = "Enum", enum_name = "media_kind")]
#[serde(rename_all = "camelCase")]
pub enum MediaKind {
    #[sea_orm(string_value = "photo")]
    Photo,
    #[sea_orm(string_value = "video")]
    Video,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
#[derive(EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema)]
#[sea_orm(rs_type = "String", db_type = "Enum", enum_name = "flag_reason")]
#[serde(rename_all = "camelCase")]
pub enum FlagReason {
    #[sea_orm(string_value = "volume")]
    Volume,
    #[sea_orm(string_value = "spike")]
    Spike,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
#[derive(EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema)]
#[sea_orm(rs_type = "String", db_type = "Enum", enum_name = "goal_scope")]
#[serde(rename_all = "camelCase")]
pub enum GoalScope {
    #[sea_orm(string_value = "team")]
    Team,
    #[sea_orm(string_value = "player")]
    Player,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
#[derive(EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema)]
#[sea_orm(rs_type = "String", db_type = "Enum", enum_name = "goal_type")]
#[serde(rename_all = "camelCase")]
pub enum GoalType {
    #[sea_orm(string_value = "reps")]
    Reps,
    #[sea_orm(string_value = "category")]
    Category,
    #[sea_orm(string_value = "head_to_head")]
    HeadToHead,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
#[derive(EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema)]
#[sea_orm(rs_type = "String", db_type = "Enum", enum_name = "notification_kind")]
#[serde(rename_all = "camelCase")]
pub enum NotificationKind {
    #[sea_orm(string_value = "high_five")]
    HighFive,
    #[sea_orm(string_value = "nudge")]
    Nudge,
    #[sea_orm(string_value = "goal_completed")]
    GoalCompleted,
    #[sea_orm(string_value = "arm_care_flag")]
    ArmCareFlag,
    #[sea_orm(string_value = "feedback")]
    Feedback,
    #[sea_orm(string_value = "report")]
    Report,
}
