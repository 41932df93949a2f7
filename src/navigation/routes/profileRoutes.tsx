import AgeVerificationScreen from '../../screens/profile/AgeVerificationScreen';
import PhotoManagerScreen from '../../screens/profile/PhotoManagerScreen';
import ProfileEditorScreen from '../../screens/profile/ProfileEditorScreen';
import ProfilePreviewScreen from '../../screens/profile/ProfilePreviewScreen';
import { Stack } from '../stack';

export type ProfileRouteParams = {
  ProfileEditor: undefined;
  PhotoManager: undefined;
  ProfilePreview: undefined;
  AgeVerification: undefined;
};

export const profileRoutes = (
  <Stack.Group>
    <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
    <Stack.Screen name="PhotoManager" component={PhotoManagerScreen} />
    <Stack.Screen name="ProfilePreview" component={ProfilePreviewScreen} />
    <Stack.Screen name="AgeVerification" component={AgeVerificationScreen} />
  </Stack.Group>
);
