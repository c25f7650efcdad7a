import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CustomFieldsEditor } from '../../../components/form/CustomFieldsEditor';
import {
  PinToggleRow,
  ReminderToggleRow,
} from '../../../components/form/FormToggleRow';
import { FormPalettePicker } from '../../../components/form/PalettePicker';
import { Group } from '../../../components/Group';
import { EditorScreen } from '../../../components/record/EditorScreen';
import { CardFace } from '../../../components/wallet/CardFace';
import type { RecordEditor } from '../../../hooks/useRecordEditor';
import { t } from '../../../i18n';
import type { WalletCard } from '../../../models/wallet';
import { CardArtRow } from './CardArtRow';
import { useCardArt } from './useCardArt';

const PREVIEW_WIDTH = 264;

interface CardEditorLayoutProps<Values extends object> {
  editor: RecordEditor<Values>;
  /** The card as it would be saved now. */
  preview: WalletCard;
  hasExpiry?: boolean;
  isSaveDisabled?: boolean;
  /** The fields of this type of card. */
  children: ReactNode;
}

/** What the four card editors share, around their own fields. */
export function CardEditorLayout<Values extends object>({
  editor,
  preview,
  hasExpiry = false,
  isSaveDisabled,
  children,
}: CardEditorLayoutProps<Values>) {
  const art = useCardArt(
    fileId => void editor.formik.setFieldValue('artFileId', fileId),
  );

  return (
    <EditorScreen
      editor={editor}
      title={t(`wallet.types.${preview.type}.${editor.isNew ? 'new' : 'edit'}`)}
      isSaveDisabled={isSaveDisabled || art.isAdding}
    >
      <View className="-mb-2 gap-2">
        <View className="items-center">
          <CardFace card={preview} width={PREVIEW_WIDTH} isRevealed />
        </View>
        <FormPalettePicker />
      </View>
      {children}
      <Group>
        <CardArtRow {...art} />
        {hasExpiry && <ReminderToggleRow />}
        <PinToggleRow />
      </Group>
      <CustomFieldsEditor />
    </EditorScreen>
  );
}
