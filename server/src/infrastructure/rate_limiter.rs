//! Fixed-window rate limits, counted in PostgreSQL so that all instances share them.

use sea_orm::ExprTrait;

use crate::entities::rate_limit_window::{ActiveModel, Column, Entity};
use crate::prelude::*;

const QUARTER_HOUR: TimeDelta = TimeDelta::minutes(15);
const DAY: TimeDelta = TimeDelta::days(1);

pub const SIGN_IN_CODES_PER_EMAIL: RateLimit =
    RateLimit::new("sign-in codes per email", 5, QUARTER_HOUR);
pub const DAILY_SIGN_IN_CODES_PER_EMAIL: RateLimit =
    RateLimit::new("daily sign-in codes per email", 20, DAY);
pub const WRONG_PASSWORDS_PER_EMAIL: RateLimit =
    RateLimit::new("wrong passwords per email", 10, QUARTER_HOUR);
pub const WRONG_CODES_PER_IP: RateLimit =
    RateLimit::new("wrong invite or pairing codes per IP address", 30, QUARTER_HOUR);
pub const SIGNED_OUT_REQUESTS_PER_IP: RateLimit =
    RateLimit::new("signed-out requests per IP address", 600, QUARTER_HOUR);
pub const ACCESS_REQUESTS_PER_IP: RateLimit =
    RateLimit::new("access requests per IP address", 20, DAY);
pub const INVITES_PER_TEAM: RateLimit = RateLimit::new("invites per team", 1000, DAY);

pub struct RateLimit {
    name: &'static str,
    max_hit_count: i32,
    window: TimeDelta,
}

impl RateLimit {
    const fn new(name: &'static str, max_hit_count: i32, window: TimeDelta) -> Self {
        Self { name, max_hit_count, window }
    }

    /// Counts one hit, and answers 429 if it exceeds the limit.
    pub async fn record_hit(&self, state: &AppState, subject: &str) -> ApiResult<()> {
        self.record_hit_on(&state.database, state, subject).await
    }

    /// Like `record_hit`. With a transaction as `database`, a rollback takes the hit back.
    pub async fn record_hit_on(
        &self,
        database: &impl ConnectionTrait,
        state: &AppState,
        subject: &str,
    ) -> ApiResult<()> {
        let now = state.clock.now();
        let expires_at = now + self.window;
        let is_expired = Column::ExpiresAt.into_expr().lte(now);
        let restart_or_increment = OnConflict::column(Column::Key)
            .value(
                Column::HitCount,
                Expr::case(is_expired.clone(), 1).finally(Column::HitCount.into_expr().add(1)),
            )
            .value(
                Column::ExpiresAt,
                Expr::case(is_expired, expires_at).finally(Column::ExpiresAt.into_expr()),
            )
            .to_owned();
        let new_window = ActiveModel {
            key: Set(state.signer.compute_digest(self.name, subject)?),
            hit_count: Set(1),
            expires_at: Set(expires_at),
        };
        let window = Entity::insert(new_window)
            .on_conflict(restart_or_increment)
            .exec_with_returning(database)
            .await?;
        if window.hit_count > self.max_hit_count {
            return Err(self.create_error(window.expires_at));
        }
        Ok(())
    }

    /// Takes back one hit. A limit on failures records every attempt first, so that concurrent
    /// guesses cannot overrun it, and refunds the attempts that succeed.
    pub async fn refund_hit(&self, state: &AppState, subject: &str) -> ApiResult<()> {
        Entity::update_many()
            .col_expr(Column::HitCount, Column::HitCount.into_expr().sub(1))
            .filter(Column::Key.eq(state.signer.compute_digest(self.name, subject)?))
            .exec(&state.database)
            .await?;
        Ok(())
    }

    fn create_error(&self, retry_at: DateTime<Utc>) -> ApiError {
        let code = if self.window == DAY { "daily_limit_reached" } else { "rate_limited" };
        let message = format!(
            "the limit is {} {} in {} minutes; retry after {}",
            self.max_hit_count,
            self.name,
            self.window.num_minutes(),
            retry_at.to_rfc3339(),
        );
        ApiError::new(StatusCode::TOO_MANY_REQUESTS, code, message)
    }
}
