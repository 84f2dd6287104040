import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import ImportErrors from '../../components/admin/ImportErrors';
import ImportGuide from '../../components/admin/ImportGuide';
import ImportPreview from '../../components/admin/ImportPreview';
import ImportResult from '../../components/admin/ImportResult';
import AppButton from '../../components/common/AppButton';
import FooterBar from '../../components/common/FooterBar';
import Screen from '../../components/common/Screen';
import { useMemberImport } from '../../hooks/useMemberImport';
import { requestConfirmation } from '../../store/confirmationStore';

const LEAVE_CONFIRMATION = {
  title: 'Leave the first passwords?',
  message: 'They cannot be shown again. Leave only once you have printed or noted them.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
  icon: 'key-outline',
  tone: 'warning',
};

const MemberImportScreen = ({ navigation }) => {
  const { file, preview, errorMessage, result, chooseFile, isChoosing, runImport, isImporting } =
    useMemberImport();
  const [withFirstPasswords, setWithFirstPasswords] = useState(true);

  usePreventRemove(isImporting || result?.firstPasswords.length > 0, async ({ data }) => {
    if (await requestConfirmation(LEAVE_CONFIRMATION)) navigation.dispatch(data.action);
  });

  if (result) {
    return (
      <Screen title="Import members">
        <ImportResult result={result} onDone={navigation.goBack} />
      </Screen>
    );
  }

  const isValid = preview?.errorCount === 0;
  const canImport = isValid && preview.addedUserIds.length + preview.changedUserIds.length > 0;
  return (
    <Screen title="Import members" subtitle={file?.name}>
      {preview ? null : <ImportGuide errorMessage={errorMessage} />}
      {preview && !isValid ? <ImportErrors preview={preview} /> : null}
      {isValid ? (
        <ImportPreview
          preview={preview}
          withFirstPasswords={withFirstPasswords}
          onChangeFirstPasswords={setWithFirstPasswords}
        />
      ) : null}
      <FooterBar>
        <AppButton
          variant={canImport ? 'outline' : 'primary'}
          label={file ? 'Choose again' : 'Choose a file'}
          isLoading={isChoosing}
          disabled={isImporting}
          onPress={chooseFile}
          className="flex-1"
        />
        {canImport ? (
          <AppButton
            label="Import"
            isLoading={isImporting}
            disabled={isChoosing}
            onPress={() => runImport(withFirstPasswords)}
            className="flex-1"
          />
        ) : null}
      </FooterBar>
    </Screen>
  );
};

export default MemberImportScreen;
