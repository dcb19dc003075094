/// Equal values share a rank, and the next rank skips: 120, 90, 90, 40 rank 1, 2, 2, 4.
pub fn compute_rank(value: i64, all_values: &[i64]) -> usize {
    1 + all_values.iter().filter(|other| **other > value).count()
}
