export type Database = object;
