import { DocumentDetailScreen } from '../containers/Documents/DocumentDetailScreen';
import { DocumentEditorScreen } from '../containers/Documents/DocumentEditorScreen';
import { DocumentImageScreen } from '../containers/Documents/DocumentImageScreen';
import { MedicalCardScreen } from '../containers/Documents/MedicalCardScreen';
import { MedicalEditorScreen } from '../containers/Documents/MedicalEditorScreen';
import { DirectoryEditorScreen } from '../containers/Files/DirectoryEditorScreen';
import { DirectoryScreen } from '../containers/Files/DirectoryScreen';
import { FilePreviewScreen } from '../containers/Files/FilePreviewScreen';
import { MoveItemScreen } from '../containers/Files/MoveItemScreen';
import { RenameFileScreen } from '../containers/Files/RenameFileScreen';
import { SLIDE_UP, VaultStack } from './vaultStack';

export type DocumentRouteParams = {
  DocumentDetail: { recordId: string };
  DocumentEditor: { recordId: string } | undefined;
  DocumentImage: { fileIds: string[]; initialIndex: number };
  MedicalCard: undefined;
  MedicalEditor: undefined;
  /** A `directoryId` of null is the root. */
  Directory: { directoryId: string | null };
  /** Edits `recordId`, or creates a directory in `parentId`. */
  DirectoryEditor: { recordId?: string; parentId?: string | null };
  FilePreview: { recordId: string };
  MoveItem: { recordId: string };
  RenameFile: { recordId: string };
};

export const documentRoutes = (
  <>
    <VaultStack.Screen
      name="DocumentDetail"
      component={DocumentDetailScreen}
      getId={({ params }) => params.recordId}
    />
    <VaultStack.Screen
      name="Directory"
      component={DirectoryScreen}
      getId={({ params }) => params.directoryId ?? 'root'}
    />
    <VaultStack.Screen
      name="FilePreview"
      component={FilePreviewScreen}
      getId={({ params }) => params.recordId}
    />
    <VaultStack.Group screenOptions={SLIDE_UP}>
      <VaultStack.Screen
        name="DocumentEditor"
        component={DocumentEditorScreen}
      />
      <VaultStack.Screen name="DocumentImage" component={DocumentImageScreen} />
      <VaultStack.Screen name="MedicalCard" component={MedicalCardScreen} />
      <VaultStack.Screen name="MedicalEditor" component={MedicalEditorScreen} />
      <VaultStack.Screen
        name="DirectoryEditor"
        component={DirectoryEditorScreen}
      />
      <VaultStack.Screen name="MoveItem" component={MoveItemScreen} />
      <VaultStack.Screen name="RenameFile" component={RenameFileScreen} />
    </VaultStack.Group>
  </>
);
