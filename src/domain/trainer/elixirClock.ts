/** How much elixir a practice round generates over time. Times are seconds from its start. */

export const ROUND_SECONDS = 60;
export const DOUBLE_ELIXIR_TIME = 30;
export const STARTING_ELIXIR = 5;
export const MAX_ELIXIR = 10;

const SECONDS_PER_ELIXIR = 2.8;

function getTotalElixir(time: number): number {
  return (time + Math.max(0, time - DOUBLE_ELIXIR_TIME)) / SECONDS_PER_ELIXIR;
}

export function getGeneratedElixir(startTime: number, endTime: number): number {
  return getTotalElixir(endTime) - getTotalElixir(startTime);
}

/** The time at which a bar that holds `elixir` at `startTime` is full. */
export function getFullBarTime(startTime: number, elixir: number): number {
  const singleRateTime =
    (getTotalElixir(startTime) + MAX_ELIXIR - elixir) * SECONDS_PER_ELIXIR;
  return singleRateTime - Math.max(0, singleRateTime - DOUBLE_ELIXIR_TIME) / 2;
}
