import { DateField } from '../../../components/form/DateField';
import { FormTextField, useFormField } from '../../../components/form/formFields';
import { Notice } from '../../../components/Notice';
import { useNow } from '../../../utils/clock';
import { formatDayAndTime } from '../../../utils/dates';
import { EquipmentPicker } from '../../equipment/components/EquipmentPicker';
import { getEarliestSessionTime } from '../sessionForm';
import { MetricFields } from './MetricFields';

/** Without a `playerId`, as for a group, only the time and the notes apply. */
export function SessionDetailFields({ form, drill, playerId, storedTime, areNotesUnknown }) {
  const now = useNow();
  const equipment = useFormField(form, 'equipment');
  const performedAt = useFormField(form, 'performedAt');
  const time = performedAt.value ?? storedTime ?? now;

  return (
    <>
      {playerId && <MetricFields form={form} drill={drill} playerId={playerId} />}
      {playerId && (
        <EquipmentPicker
          playerId={playerId}
          value={equipment.value}
          onChange={equipment.onChange}
        />
      )}
      <DateField
        {...performedAt}
        label="Date and time"
        mode="datetime"
        value={time}
        text={formatDayAndTime(time, now)}
        minimumDate={getEarliestSessionTime(now)}
        maximumDate={now}
      />
      {areNotesUnknown ? (
        <Notice icon="cloud-off-outline" title="Reconnect to see and edit the notes." />
      ) : (
        <FormTextField
          form={form}
          name="notes"
          label="Notes"
          placeholder="How did it feel?"
          multiline
        />
      )}
    </>
  );
}
