export const revisionActions = {};
