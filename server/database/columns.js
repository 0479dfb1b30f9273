// Column constraints for migrations. Times are ISO 8601 text and booleans 0 or 1, on both engines.
export const required = (column) => column.notNull();
export const primary = (column) => column.notNull().primaryKey();
export const unique = (column) => column.notNull().unique();
export const refersTo = (target) => (column) => column.notNull().references(target);
export const mayReferTo = (target) => (column) => column.references(target);
