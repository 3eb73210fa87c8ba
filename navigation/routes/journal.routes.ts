export const journalRoutes = {};
