export const companionRoutes = {};
