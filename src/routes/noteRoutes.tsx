import { NoteScreen } from '../containers/Notes/NoteScreen';
import type { Note } from '../models/note';
import { VaultStack } from './vaultStack';

export type NoteRouteParams = {
  Note: { recordId?: string; mode?: Note['mode'] };
};

export const noteRoutes = (
  <VaultStack.Screen
    name="Note"
    component={NoteScreen}
    getId={({ params }) => params.recordId}
  />
);
