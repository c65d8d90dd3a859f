export const LONG = process.env.FAULTS === 'long';

export const TEST_MS = LONG ? 900_000 : 120_000;
export const PATIENTLY = { timeout: 60_000, interval: 50 };
