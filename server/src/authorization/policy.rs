//! The visibility policy within a team. Handlers first look a record up by the caller's team, so
//! that another team's id answers 404, and then ask here.

use crate::features::goals::Goal;
use crate::prelude::*;

impl Role {
    /// An admin has every right of a coach.
    pub fn is_coach(self) -> bool {
        matches!(self, Self::Admin | Self::Coach)
    }
}

impl CurrentMembership {
    pub fn is_coach(&self) -> bool {
        self.role.is_coach()
    }

    /// Covers the profile, charts, session details and full media.
    pub fn can_view_player(&self, player_id: Uuid) -> bool {
        self.role != Role::Parent || self.linked_player_ids.contains(&player_id)
    }

    /// Covers arm care, age, feedback and assigned work.
    pub fn can_view_private_data(&self, player_id: Uuid) -> bool {
        self.can_act_for(player_id) || self.linked_player_ids.contains(&player_id)
    }

    pub fn can_act_for(&self, membership_id: Uuid) -> bool {
        self.is_coach() || self.id == membership_id
    }

    pub fn can_view_drill(&self, drill: &drill::Model) -> bool {
        drill.shared || self.is_coach()
    }

    pub fn can_view_goal(&self, goal: &Goal) -> bool {
        let is_team_goal = goal.scope == GoalScope::Team && goal.goal_type != GoalType::HeadToHead;
        self.role != Role::Parent
            || is_team_goal
            || goal.participant_ids.iter().any(|id| self.linked_player_ids.contains(id))
    }

    pub fn can_receive_event(&self, event: Event) -> bool {
        match event {
            Event::TokensChanged => false,
            Event::InvitesChanged | Event::ReportsChanged | Event::NudgesChanged => self.is_coach(),
            Event::FeedbackChanged { player_id, .. } | Event::ArmCareChanged { player_id } => {
                self.can_view_private_data(player_id)
            }
            Event::Notification { recipient_id, .. } => recipient_id == self.id,
            Event::Ready
            | Event::Heartbeat
            | Event::Resync
            | Event::RosterChanged
            | Event::DrillsChanged
            | Event::GoalsChanged
            | Event::PlansChanged
            | Event::SessionCreated { .. }
            | Event::SessionChanged { .. }
            | Event::MediaChanged { .. }
            | Event::HighFivesChanged { .. } => true,
        }
    }

    pub fn require_admin(&self) -> ApiResult<()> {
        require_access(self.role == Role::Admin, "the admin role is required")
    }

    pub fn require_coach(&self) -> ApiResult<()> {
        require_access(self.is_coach(), "the coach or admin role is required")
    }

    pub fn require_player(&self) -> ApiResult<()> {
        require_access(self.role == Role::Player, "the player role is required")
    }

    pub fn require_player_or_coach(&self) -> ApiResult<()> {
        require_access(self.role != Role::Parent, "the player, coach or admin role is required")
    }

    /// Coaches manage players and parents; only an admin manages coaches and admins.
    pub fn require_manager_of(&self, role: Role) -> ApiResult<()> {
        if role.is_coach() { self.require_admin() } else { self.require_coach() }
    }

    pub fn require_player_access(&self, player_id: Uuid) -> ApiResult<()> {
        require_access(self.can_view_player(player_id), "the parent is not linked to this player")
    }

    pub fn require_private_access(&self, player_id: Uuid) -> ApiResult<()> {
        require_access(
            self.can_view_private_data(player_id),
            "only the player, linked parents and coaches may read this",
        )
    }

    pub fn require_owner_or_coach(&self, membership_id: Uuid) -> ApiResult<()> {
        require_access(self.can_act_for(membership_id), "only the owner or a coach may do this")
    }

    pub fn require_drill_access(&self, drill: &drill::Model) -> ApiResult<()> {
        require_access(self.can_view_drill(drill), "the drill is not shared with the team")
    }
}

fn require_access(is_allowed: bool, message: &str) -> ApiResult<()> {
    if is_allowed { Ok(()) } else { Err(ApiError::access_denied(message)) }
}
