import { useNavigation } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';

import type { RecordEditor } from '../../hooks/useRecordEditor';
import { t } from '../../i18n';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { Footer } from '../Footer';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { ScrollContent } from '../ScrollContent';

interface EditorProps<Values extends object> {
  editor: RecordEditor<Values>;
  children: ReactNode;
}

/** An editor's form context and discard prompt, for a layout of its own. */
export function EditorFrame<Values extends object>({
  editor,
  children,
}: EditorProps<Values>) {
  return (
    <Screen>
      <FormikProvider value={editor.formik}>{children}</FormikProvider>
      {editor.discardPrompt && (
        <ConfirmSheet
          title={t('editor.discardTitle')}
          body={t('editor.discardBody')}
          confirmLabel={t('editor.discard')}
          cancelLabel={t('editor.keepEditing')}
          {...editor.discardPrompt}
        />
      )}
    </Screen>
  );
}

export function SaveFooter<Values extends object>({
  editor,
  isDisabled,
}: {
  editor: RecordEditor<Values>;
  isDisabled?: boolean;
}) {
  return (
    <Footer>
      <Button
        label={t('actions.save')}
        isDisabled={isDisabled}
        onPress={() => void editor.save()}
      />
    </Footer>
  );
}

/** The standard editor: a header, the scrolling fields and Save. */
export function EditorScreen<Values extends object>({
  editor,
  title,
  isSaveDisabled,
  children,
}: EditorProps<Values> & { title: string; isSaveDisabled?: boolean }) {
  const navigation = useNavigation();
  return (
    <EditorFrame editor={editor}>
      <ScreenHeader
        title={title}
        leaveAction="close"
        onLeave={navigation.goBack}
      />
      <ScrollContent hasFooter>{children}</ScrollContent>
      <SaveFooter editor={editor} isDisabled={isSaveDisabled} />
    </EditorFrame>
  );
}
