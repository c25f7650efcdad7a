import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { TextField } from '../../components/form/TextField';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { getPaletteIndex } from '../../styles/palettes';
import { PreviewFailure } from './PreviewFailure';

interface PasswordPromptProps {
  rejectedPassword: string | undefined;
  onSubmit(password: string): void;
}

function PasswordPrompt({ rejectedPassword, onSubmit }: PasswordPromptProps) {
  const [password, setPassword] = useState(rejectedPassword ?? '');
  const submitPassword = () => password && onSubmit(password);
  return (
    <>
      <ScrollContent hasFooter>
        <View className="items-center gap-2 py-4">
          <Tile
            size="large"
            palette={getPaletteIndex('amber')}
            icon="file-lock-outline"
          />
          <Text role="heading" variant="heading" className="pt-2 text-center">
            {t('files.preview.passwordTitle')}
          </Text>
          <Text color="textSecondary" className="text-center">
            {t('files.preview.passwordBody')}
          </Text>
        </View>
        <TextField
          isSecret
          autoFocus
          label={t('files.preview.password')}
          value={password}
          error={
            password === rejectedPassword
              ? t('files.preview.wrongPassword')
              : undefined
          }
          returnKeyType="go"
          onChangeText={setPassword}
          onSubmitEditing={submitPassword}
        />
      </ScrollContent>
      <Footer>
        <Button
          label={t('files.preview.open')}
          isDisabled={!password}
          onPress={submitPassword}
        />
      </Footer>
    </>
  );
}

export function PdfViewer({ uri }: { uri: string }) {
  const { PdfView } = useServices().views;
  const { bottom } = useSafeAreaInsets();
  const [password, setPassword] = useState<string>();
  const [failure, setFailure] = useState<'password' | 'unreadable' | null>(
    null,
  );
  const [pageCount, setPageCount] = useState(0);
  const [pageNumber, setPageNumber] = useState(1);

  if (failure === 'unreadable') {
    return <PreviewFailure body={t('files.preview.unreadable')} />;
  }
  if (failure === 'password') {
    return (
      <PasswordPrompt
        rejectedPassword={password}
        onSubmit={nextPassword => {
          setPassword(nextPassword);
          setFailure(null);
        }}
      />
    );
  }
  return (
    <View className="flex-1 bg-fill">
      <PdfView
        uri={uri}
        password={password}
        onLoad={setPageCount}
        onPageChange={setPageNumber}
        onError={setFailure}
      />
      {pageCount > 0 && (
        <View
          className="absolute mb-4 self-center rounded-full border border-border bg-fill px-4 py-2"
          style={{ bottom, pointerEvents: 'none' }}
        >
          <Text variant="secondaryStrong">
            {t('files.preview.page', { pageNumber, pageCount })}
          </Text>
        </View>
      )}
    </View>
  );
}
