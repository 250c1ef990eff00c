export type Speaker = object;
