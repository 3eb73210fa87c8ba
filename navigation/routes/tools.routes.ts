export const toolsRoutes = {};
