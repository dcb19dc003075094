import { useState } from 'react';
import * as yup from 'yup';

import { RowGroup } from '../../../components/Card';
import { Field } from '../../../components/form/Field';
import { FormTextField, useFormField } from '../../../components/form/formFields';
import { useValidatedForm } from '../../../components/form/forms';
import { FormSheet } from '../../../components/form/FormSheet';
import { FieldButton } from '../../../components/form/TextField';
import { CheckRow } from '../../../components/ListRow';
import { showToast } from '../../../components/toast';
import { useReportSession } from '../queries';

const REASONS = [
  'A photo or video isn’t OK',
  'Something unkind was written',
  'The numbers look wrong',
  'Something else',
];
const schema = yup.object({
  reason: yup.string().required('Pick a reason.'),
  details: yup.string().trim().max(1000, 'Use 1,000 characters or fewer.'),
});

export function ReportSheet({ session, onClose }) {
  const reportSession = useReportSession(session.id);
  const form = useValidatedForm(schema, { reason: '', details: '' });
  const reasonField = useFormField(form, 'reason');

  async function sendReport({ reason, details }) {
    await reportSession(details ? `${reason}: ${details}` : reason);
    onClose();
    showToast('Thanks. The coaches will take a look.');
  }

  return (
    <FormSheet
      form={form}
      title="Report this session"
      subtitle="Only the coaches see your report."
      submitTitle="Send report"
      isTall
      onSubmit={sendReport}
      onClose={onClose}
    >
      <Field errorMessage={reasonField.errorMessage}>
        <RowGroup>
          {REASONS.map((reason) => (
            <CheckRow
              key={reason}
              role="radio"
              title={reason}
              isChecked={reason === reasonField.value}
              onPress={() => reasonField.onChange(reason)}
            />
          ))}
        </RowGroup>
      </Field>
      <FormTextField form={form} name="details" label="Anything to add? (optional)" multiline />
    </FormSheet>
  );
}

/** For a feed card whose session the member may not open. */
export function ReportButton({ session }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <FieldButton icon="flag-outline" label="Report to coaches" onPress={() => setIsOpen(true)} />
      {isOpen && <ReportSheet session={session} onClose={() => setIsOpen(false)} />}
    </>
  );
}
