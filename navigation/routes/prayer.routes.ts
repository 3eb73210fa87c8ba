export const prayerRoutes = {};
