import * as yup from 'yup';

import { FormChipField, FormTextField } from '../../../components/form/formFields';
import { useValidatedForm } from '../../../components/form/forms';
import { FormSheet } from '../../../components/form/FormSheet';
import { nameSchema } from '../../../utils/validation';
import { EQUIPMENT_TYPES, useCreateEquipment, useUpdateEquipment } from '../queries';

const schema = yup.object({ label: nameSchema.required('Give it a name.') });

/** Adds equipment, or renames `item`. */
export function EquipmentSheet({ playerId, item, onSaved, onClose }) {
  const createEquipment = useCreateEquipment(playerId);
  const updateEquipment = useUpdateEquipment();
  const form = useValidatedForm(schema, { type: 'bat', label: item?.label ?? '' });

  async function saveItem({ type, label }) {
    const savedItem = await (item
      ? updateEquipment(item.id, { label })
      : createEquipment({ type, label }));
    onSaved?.(savedItem);
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={item ? 'Rename equipment' : 'New equipment'}
      onClose={onClose}
      submitTitle="Save equipment"
      onSubmit={saveItem}
    >
      {!item && <FormChipField form={form} name="type" label="Type" options={EQUIPMENT_TYPES} />}
      <FormTextField form={form} name="label" label="Name" placeholder="Game bat" />
    </FormSheet>
  );
}
