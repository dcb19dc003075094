use crate::prelude::*;

#[derive(Serialize, ToSchema)]
pub struct List<T> {
    pub items: Vec<T>,
}

impl<T> FromIterator<T> for List<T> {
    fn from_iter<I: IntoIterator<Item = T>>(items: I) -> Self {
        Self { items: items.into_iter().collect() }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    /// Null on the last page.
    pub next_cursor: Option<String>,
}

/// Keyset paging over a descending integer sort key.
#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The `nextCursor` of the previous page.
    #[param(value_type = Option<String>)]
    #[validate(range(min = 0))]
    cursor: Option<i64>,
    #[param(minimum = 1, maximum = 50, default = 20)]
    #[validate(range(min = 1, max = 50))]
    limit: Option<u64>,
}

impl PageQuery {
    /// The page holds items whose sort key is below this value.
    pub fn cursor(&self) -> i64 {
        self.cursor.unwrap_or(i64::MAX)
    }

    /// One more than the page size: the extra row shows that another page follows.
    pub fn row_limit(&self) -> u64 {
        self.limit.unwrap_or(20) + 1
    }

    pub fn build_page<T>(&self, mut items: Vec<T>, get_sort_key: impl Fn(&T) -> i64) -> Page<T> {
        let page_size = self.row_limit() as usize - 1;
        let has_next_page = items.len() > page_size;
        items.truncate(page_size);
        let next_cursor =
            items.last().filter(|_| has_next_page).map(|item| get_sort_key(item).to_string());
        Page { items, next_cursor }
    }
}
