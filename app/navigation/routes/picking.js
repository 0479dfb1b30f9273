export const pickingRoutes = [];
