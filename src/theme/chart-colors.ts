/** Gold, silver and bronze. Text on them is `onAccent`. */
export const MEDAL_COLORS = ['#FFD54F', '#D5DCE4', '#F0B887'];

/** Too little, just right and too much. Their order and a legend carry the same meaning. */
export const LEVEL_COLORS = { low: '#5BB8EE', right: '#58B96B', high: '#F58A5B' };
