export const masterRoutes = [];
