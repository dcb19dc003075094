import * as yup from 'yup';

import { FormTextField } from '../../../components/form/formFields';
import { useValidatedForm } from '../../../components/form/forms';
import { FormSheet } from '../../../components/form/FormSheet';
import { formatVideoTime, getFirstName } from '../../../utils/format';
import { notesSchema } from '../../../utils/validation';
import { useCreateFeedback } from '../queries';

const schema = yup.object({ body: notesSchema.required('Write your feedback.') });

/** `moment` is `{ mediaId, positionSec }` for a comment on a video. */
export function FeedbackSheet({ session, moment, onClose }) {
  const createFeedback = useCreateFeedback(session.id);
  const form = useValidatedForm(schema, { body: '' });

  async function sendFeedback({ body }) {
    await createFeedback({ body, ...moment });
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={moment ? `Feedback at ${formatVideoTime(moment.positionSec)}` : 'Feedback'}
      submitTitle="Send feedback"
      onSubmit={sendFeedback}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="body"
        label="Your feedback"
        hint={`${getFirstName(session.playerName)}, their parents and all coaches can read it.`}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
