/** Decides the writes and the combinations of edge values. */
export const SEED = process.env.FAULT_SEED ?? '1';

/** The faults that each test injects, and the random requests that each operation receives. */
export const ROUND_COUNT = Number(process.env.FAULT_ROUND_COUNT ?? 8);
