import 'react-native';

// React Native exports `Networking`, but declares it only in its opt-in strict types.
declare module 'react-native' {
  export const Networking: {
    clearCookies(callback: (hadCookies: boolean) => void): void;
  };
}
