// One download on the web, so that no step of signing in waits for the next.
export { AgeGateScreen } from '../screens/age-gate/age-gate-screen';
export { UnderageScreen } from '../screens/age-gate/underage-screen';
export { PasskeyOfferScreen } from '../screens/passkey-offer/passkey-offer-screen';
export { CodeScreen } from '../screens/sign-in/code-screen';
export { SignInScreen } from '../screens/sign-in/sign-in-screen';
