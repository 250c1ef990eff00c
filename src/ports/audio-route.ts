export type AudioRoute = object;
