// One download on the web, since these share the picture libraries.
export { EditProfileScreen } from '../screens/profile/edit-profile-screen';
export { ProfileSetupScreen } from '../screens/profile/profile-setup-screen';
export { VerificationScreen } from '../screens/verification/verification-screen';
