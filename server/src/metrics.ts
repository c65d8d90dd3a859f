import type { Pool } from 'pg';
import { Counter, Gauge, Histogram, Registry } from 'prom-client';

export type Metrics = ReturnType<typeof createMetrics>;

/** One process's figures for Prometheus. No label holds anything that a client chose. */
export function createMetrics(pool: Pool) {
  const registry = new Registry();
  const named = (name: string, help: string) => ({
    name: `crews_${name}`,
    help,
    registers: [registry],
  });

  function gauge(name: string, help: string, read: () => number): void {
    const metric: Gauge = new Gauge({ ...named(name, help), collect: () => metric.set(read()) });
  }

  gauge('database_busy', 'Connections in use', () => pool.totalCount - pool.idleCount);
  gauge('database_waiting', 'Statements that wait for a connection', () => pool.waitingCount);

  return {
    registry,
    gauge,
    requests: new Histogram({
      ...named('request_seconds', 'Time to answer a request'),
      labelNames: ['method', 'route', 'status'],
      buckets: [0.002, 0.005, 0.01, 0.025, 0.1, 0.25, 1, 2.5, 10],
    }),
    jobs: new Counter({ ...named('jobs_total', 'Jobs run'), labelNames: ['queue', 'outcome'] }),
    pushes: new Counter({
      ...named('pushes_total', 'Pushes handed to a gateway'),
      labelNames: ['platform', 'outcome'],
    }),
  };
}
