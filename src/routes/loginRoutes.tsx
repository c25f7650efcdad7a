import { ApiCredentialEditorScreen } from '../containers/Logins/editor/ApiCredentialEditorScreen';
import { LoginEditorScreen } from '../containers/Logins/editor/LoginEditorScreen';
import { LoginDetailScreen } from '../containers/Logins/LoginDetailScreen';
import { SLIDE_UP, VaultStack } from './vaultStack';

export type LoginRouteParams = {
  /** Opens a login or an API credential. */
  LoginDetail: { recordId: string };
  LoginEditor: { recordId?: string; startsWithCode?: boolean };
  ApiCredentialEditor: { recordId?: string };
};

export const loginRoutes = (
  <>
    <VaultStack.Screen
      name="LoginDetail"
      component={LoginDetailScreen}
      getId={({ params }) => params.recordId}
    />
    <VaultStack.Screen
      name="LoginEditor"
      component={LoginEditorScreen}
      options={SLIDE_UP}
    />
    <VaultStack.Screen
      name="ApiCredentialEditor"
      component={ApiCredentialEditorScreen}
      options={SLIDE_UP}
    />
  </>
);
