/** A phone app cannot delay its own termination. The browser twin can. */
export const useUnloadWarning: (isEnabled: boolean) => void = () => undefined;
