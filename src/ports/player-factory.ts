export type PlayerFactory = object;
