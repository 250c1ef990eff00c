// React Native provides these globals, but its type declarations omit them.
declare const performance: { now(): number };
