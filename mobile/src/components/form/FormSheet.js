import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { Button } from '../Button';
import { Row } from '../Layout';
import { ErrorNotice } from '../Notice';
import { Sheet } from '../Sheet';
import { SubmitButton } from './formFields';

/** A sheet that holds a form, and asks before closing discards what was typed. */
export function FormSheet({ form, submitTitle, onSubmit, onClose, children, ...sheetProps }) {
  const { isDirty } = useFormState({ control: form.control });
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Sheet
      {...sheetProps}
      footer={
        isConfirming ? (
          <DiscardPrompt onDiscard={onClose} onKeep={() => setIsConfirming(false)} />
        ) : (
          <SubmitButton form={form} title={submitTitle} onSubmit={onSubmit} />
        )
      }
      onClose={isDirty ? () => setIsConfirming(true) : onClose}
    >
      {children}
    </Sheet>
  );
}

/** Inline, because iOS cannot dismiss a dialog and the sheet under it at the same time. */
function DiscardPrompt({ onDiscard, onKeep }) {
  return (
    <>
      <ErrorNotice message="Close without saving what you entered?" />
      <Row gap={8}>
        <Button title="Keep editing" variant="secondary" fill onPress={onKeep} />
        <Button title="Discard" variant="danger" fill onPress={onDiscard} />
      </Row>
    </>
  );
}
