import { useState } from 'react';
import * as yup from 'yup';

import { describeError } from '../../../api/errorMessages';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormTextField, SubmitButton } from '../../../components/form/formFields';
import { useValidatedForm } from '../../../components/form/forms';
import { BackHeader } from '../../../components/Header';
import { ListRow } from '../../../components/ListRow';
import { ErrorNotice } from '../../../components/Notice';
import { ScrollScreen } from '../../../components/Screen';
import { useServices } from '../../../services/ServicesContext';
import { useRosterPreviewRequests } from '../queries';

const schema = yup.object({
  file: yup.string().matches(/\S/, 'Paste your rows, with the header row.'),
});

export function RosterImportScreen({ navigation }) {
  const { documentPicker } = useServices();
  const { previewFile, previewText } = useRosterPreviewRequests();
  const [fileErrorMessage, setFileErrorMessage] = useState(null);
  // The server reports a problem with pasted rows on the field `file`.
  const form = useValidatedForm(schema, { file: '' });
  const openPreview = (preview) => navigation.navigate('RosterPreview', preview);

  async function chooseFile() {
    setFileErrorMessage(null);
    try {
      const result = await documentPicker.pickCsv();
      if (result.status === 'picked') openPreview(await previewFile(result.file));
    } catch (error) {
      setFileErrorMessage(describeError(error));
    }
  }

  return (
    <ScrollScreen
      header={
        <BackHeader title="Import a roster" subtitle="You check everything before it’s sent" />
      }
    >
      <Card>
        <ListRow
          icon="file-delimited-outline"
          title="From a file"
          subtitle="Your own sheet, or an export from a team app. It needs names, and can have jersey numbers, emails and parent emails."
        />
        <ErrorNotice message={fileErrorMessage} />
        <Button title="Choose a CSV file" onPress={chooseFile} />
      </Card>
      <Card>
        <ListRow
          icon="content-paste"
          title="Or paste rows"
          subtitle="Copy the cells from your spreadsheet, with the header row."
        />
        <FormTextField
          form={form}
          name="file"
          label="Pasted rows"
          isLabelHidden
          placeholder="Name, Jersey, Email, Parent email"
          multiline
          autoCapitalize="none"
          autoCorrect={false}
        />
        <SubmitButton
          form={form}
          title="Preview rows"
          variant="secondary"
          onSubmit={({ file }) => previewText(file).then(openPreview)}
        />
      </Card>
    </ScrollScreen>
  );
}
