export const indentHandlers = {};
