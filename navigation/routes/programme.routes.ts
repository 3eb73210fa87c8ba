export const programmeRoutes = {};
