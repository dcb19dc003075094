import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { ScrollView, View } from 'react-native';

import { Button } from '../../../components/Button';
import { SubmitButton } from '../../../components/form/formFields';
import { submitForm } from '../../../components/form/forms';
import { Row } from '../../../components/Layout';
import { ErrorNotice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { createStyleHook } from '../../../theme/ThemeProvider';
import { radius, sizes } from '../../../theme/tokens';
import { formatCount, joinDetails } from '../../../utils/format';
import { parseWholeNumber } from '../../../utils/validation';
import { useMembership } from '../../account/AccountContext';
import { ThrowingNotice } from '../../armCare/components/ThrowingNotice';
import { CategoryTile } from '../../drills/components/CategoryTile';
import { FormMediaField } from '../../media/components/mediaSections';
import { RepsStepper } from '../../sessions/components/RepsStepper';
import { SessionDetailFields } from '../../sessions/components/SessionDetailFields';
import { METRIC_NAMES } from '../../sessions/metrics';
import { GroupPicker } from './GroupPicker';

const DETAIL_FIELDS = [...METRIC_NAMES, 'notes', 'performedAt'];

/** The reps and Save for the selected drill, within reach of the thumb. */
export function LogPanel({ form, drill, playerId, onSave }) {
  const styles = useStyles();
  const { isCoach } = useMembership();
  const [isDetailsOpen, setIsDetailsOpen] = useState(false);
  const values = useWatch({ control: form.control });
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const hasDetails = values.files.length > 0 || DETAIL_FIELDS.some((name) => values[name]);
  const getReps = (id) =>
    parseWholeNumber((!playerId && values.entries[id]?.reps) || values.reps) || 0;

  async function saveOrShowErrors() {
    await submitForm(form, onSave);
    if (DETAIL_FIELDS.some((name) => form.getFieldState(name).invalid)) setIsDetailsOpen(true);
  }

  return (
    <View style={styles.panel}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {isCoach && <GroupPicker form={form} />}
        <ThrowingNotice category={drill.category} playerIds={values.playerIds} getReps={getReps} />
        <RepsStepper form={form} drillName={drill.name} />
        <ErrorNotice message={errors.root?.message} />
      </ScrollView>
      <Row gap={10} align="stretch">
        <Button
          title={hasDetails ? 'Edit details' : 'Add details'}
          icon="tune-variant"
          variant={hasDetails ? 'soft' : 'secondary'}
          onPress={() => setIsDetailsOpen(true)}
        />
        <Button title="Save" fill isPending={isSubmitting} onPress={saveOrShowErrors} />
      </Row>
      {isDetailsOpen && (
        <Sheet
          title="Add details"
          subtitle={joinDetails(drill.name, formatCount(getReps(playerId), 'rep'))}
          leading={<CategoryTile category={drill.category} />}
          isTall
          onClose={() => setIsDetailsOpen(false)}
          footer={
            <>
              <ErrorNotice message={(errors.reps ?? errors.playerIds)?.message} />
              <SubmitButton form={form} title="Save" label="Save with details" onSubmit={onSave} />
            </>
          }
        >
          <SessionDetailFields form={form} drill={drill} playerId={playerId} />
          {playerId && <FormMediaField form={form} name="files" />}
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  panel: {
    flexShrink: 1,
    gap: 8,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: 14,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  content: { gap: 8 },
}));
