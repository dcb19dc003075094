//! The chart data that a player's profile and the team's analytics share.

use std::cmp::Reverse;

use sea_orm::Iterable;

use crate::domain::calendar::{DateRange, add_days};
use crate::prelude::*;

const CHART_WEEK_COUNT: i64 = 12;

/// Covers the current week and the 11 before it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ActivityCharts {
    today: NaiveDate,
    /// The days with a session, oldest first.
    active_days: Vec<DailyReps>,
    /// Oldest first. The last week is incomplete.
    weekly_reps: Vec<WeeklyReps>,
    /// All categories, the largest first.
    category_reps: Vec<CategoryReps>,
}

#[derive(Serialize, ToSchema)]
struct DailyReps {
    date: NaiveDate,
    reps: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct WeeklyReps {
    week_start: NaiveDate,
    reps: i64,
}

#[derive(Serialize, ToSchema)]
struct CategoryReps {
    category: Category,
    reps: i64,
}

/// Sums the sessions that match `session_filter`.
pub async fn load_activity_charts(
    database: &impl ConnectionTrait,
    session_filter: Expr,
    today: NaiveDate,
) -> ApiResult<ActivityCharts> {
    let dates = DateRange::ending_on(DateRange::week_of(today).end, 7 * CHART_WEEK_COUNT);
    let rows: Vec<(NaiveDate, Category, i64)> = session::Entity::find()
        .select_only()
        .column(session::Column::LocalDate)
        .column(drill::Column::Category)
        .expr(session::Column::Reps.sum())
        .inner_join(drill::Entity)
        .filter(session_filter)
        .filter(session::Column::LocalDate.between(dates.start, dates.end))
        .group_by(session::Column::LocalDate)
        .group_by(drill::Column::Category)
        .into_tuple()
        .all(database)
        .await?;

    let reps_by_date = rows.iter().map(|&(date, _, reps)| (date, reps)).into_grouping_map().sum();
    let reps_by_category =
        rows.iter().map(|&(_, category, reps)| (category, reps)).into_grouping_map().sum();
    let weekly_reps = (0..CHART_WEEK_COUNT).map(|week_index| {
        let week = DateRange::week_of(add_days(dates.start, 7 * week_index));
        WeeklyReps {
            week_start: week.start,
            reps: week.iter_days().filter_map(|date| reps_by_date.get(&date)).sum(),
        }
    });
    let category_reps = Category::iter().map(|category| CategoryReps {
        category,
        reps: reps_by_category.get(&category).copied().unwrap_or(0),
    });

    Ok(ActivityCharts {
        today,
        weekly_reps: weekly_reps.collect(),
        category_reps: category_reps.sorted_by_key(|total| Reverse(total.reps)).collect(),
        active_days: reps_by_date
            .into_iter()
            .sorted()
            .map(|(date, reps)| DailyReps { date, reps })
            .collect(),
    })
}
