export const plannerRoutes = [];
