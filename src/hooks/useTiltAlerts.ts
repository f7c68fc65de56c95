export function useTiltAlerts(): void {}
