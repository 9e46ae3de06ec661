export const sigmoid = value => 1 / (1 + Math.exp(-value));

export const logit = probability => Math.log(probability / (1 - probability));
