/** No single probe counts for more than this, because neighboring errors are correlated. */
const MAX_LOGIT = 4;

export function clampLogit(logit: number): number {
  return Math.max(-MAX_LOGIT, Math.min(MAX_LOGIT, logit));
}

export function computeSoftmax(logits: readonly number[]): number[] {
  const maxLogit = Math.max(...logits);
  const weights = logits.map(logit => Math.exp(logit - maxLogit));
  const totalWeight = weights.reduce((sum, weight) => sum + weight);
  return weights.map(weight => weight / totalWeight);
}
