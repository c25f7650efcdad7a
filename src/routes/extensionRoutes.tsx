import { AutofillScreen } from '../containers/Autofill/AutofillScreen';
import { WidgetEditorScreen } from '../containers/Widgets/WidgetEditorScreen';
import { WidgetsScreen } from '../containers/Widgets/WidgetsScreen';
import type { WidgetCardType } from '../models/widgets';
import { VaultStack } from './vaultStack';

export type ExtensionRouteParams = {
  Autofill: undefined;
  Widgets: undefined;
  WidgetEditor: { type: WidgetCardType; recordId?: string };
};

export const extensionRoutes = (
  <>
    <VaultStack.Screen name="Autofill" component={AutofillScreen} />
    <VaultStack.Screen name="Widgets" component={WidgetsScreen} />
    <VaultStack.Screen name="WidgetEditor" component={WidgetEditorScreen} />
  </>
);
