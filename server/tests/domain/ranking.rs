use cagework_server::domain::ranking::compute_rank;

#[test]
fn ties_share_a_rank_and_the_next_rank_skips() {
    let values = [120, 90, 90, 40];

    assert_eq!(values.map(|value| compute_rank(value, &values)), [1, 2, 2, 4]);
}
