export type AppLifecycle = object;
