// A finger can't hover, so a row's buttons always show.
export const revealsActions = {};
export const rowActions = {};
